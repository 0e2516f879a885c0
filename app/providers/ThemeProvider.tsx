import { NavigationBar } from "expo-navigation-bar";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { ConfirmationProvider } from "@/components/ui/ConfirmationProvider";
import { ToastProvider } from "@/components/ui/ToastProvider";
import type { Palette } from "@/constants/themes";
import { PaletteContext } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import { isDarkPalette } from "@/lib/palette";

interface ThemeProviderProps {
  palette: Palette;
  children: ReactNode;
}

/** Applies `palette` to the screens, dialogs, toasts and system UI. */
export function ThemeProvider({ palette, children }: ThemeProviderProps): ReactNode {
  const { setColorScheme } = useServices();
  const isDark = isDarkPalette(palette);
  const systemIconStyle = isDark ? "light" : "dark";

  useEffect(() => setColorScheme(isDark ? "dark" : "light"), [isDark, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette.background]);

  // The splash screen stays until the palette is known, so that the default theme never flashes.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={systemIconStyle} />
      <NavigationBar style={systemIconStyle} />
      <ToastProvider>
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </ToastProvider>
    </PaletteContext>
  );
}
