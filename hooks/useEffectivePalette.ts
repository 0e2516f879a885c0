import { useMemo } from "react";

import { FREE_THEME_ID, type Palette } from "@/constants/themes";
import { getEffectivePalette, type ThemeChoice } from "@/lib/palette";
import type { Me } from "@/services/api/generated/types.gen";

import { useAppSelector } from "./useAppSelector";

const DEFAULT_THEME_CHOICE: ThemeChoice = { themeId: FREE_THEME_ID, customColor: null };

export function useThemeChoice(me: Me | undefined): ThemeChoice {
  return useAppSelector((state) => state.preferences.theme) ?? me ?? DEFAULT_THEME_CHOICE;
}

export function useEffectivePalette(me: Me | undefined): Palette {
  const { themeId, customColor } = useThemeChoice(me);
  const isPremium = me?.isPremium ?? false;
  return useMemo(
    () => getEffectivePalette({ themeId, customColor }, isPremium),
    [themeId, customColor, isPremium],
  );
}
