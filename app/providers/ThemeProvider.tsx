import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { ConfirmationProvider } from "@/components/ui/ConfirmationProvider";
import { ToastProvider } from "@/components/ui/ToastProvider";
import type { Palette } from "@/constants/themes";
import { PaletteContext } from "@/hooks/usePalette";
import { isDarkPalette } from "@/lib/palette";

interface ThemeProviderProps {
  palette: Palette;
  children: ReactNode;
}

/** Applies `palette` to the screens, dialogs, toasts, status bar and system background. */
export function ThemeProvider({ palette, children }: ThemeProviderProps): ReactNode {
  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette.background]);

  // The splash screen stays until the palette is known, so that the default theme never flashes.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDarkPalette(palette) ? "light" : "dark"} />
      <ToastProvider>
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </ToastProvider>
    </PaletteContext>
  );
}
