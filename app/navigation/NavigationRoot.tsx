import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";

import { usePalette } from "@/hooks/usePalette";
import { isDarkPalette } from "@/lib/palette";

export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkPalette(palette),
      colors: { ...DefaultTheme.colors, background: palette.background, card: palette.background },
    }),
    [palette],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
