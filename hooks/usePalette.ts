import { createContext, use } from "react";

import { FREE_THEME_ID, type Palette, PRESET_PALETTES } from "@/constants/themes";

export const PaletteContext = createContext(PRESET_PALETTES[FREE_THEME_ID]);

export function usePalette(): Palette {
  return use(PaletteContext);
}
