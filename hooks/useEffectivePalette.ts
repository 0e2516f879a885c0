import { useMemo } from "react";

import { type Palette } from "@/constants/themes";
import { getEffectivePalette } from "@/lib/palette";
import type { Me } from "@/services/api/generated/types.gen";

import { useThemeChoice } from "./useThemeChoice";

export function useEffectivePalette(me: Me | undefined): Palette {
  const { themeId, customColor } = useThemeChoice(me);
  const isPremium = me?.isPremium ?? false;
  return useMemo(
    () => getEffectivePalette({ themeId, customColor }, isPremium),
    [themeId, customColor, isPremium],
  );
}
