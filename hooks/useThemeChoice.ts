import { useDispatch } from "react-redux";

import { FREE_THEME_ID, type ThemeId } from "@/constants/themes";
import type { ThemeChoice } from "@/lib/palette";
import type { Me } from "@/services/api/generated/types.gen";
import { themeSelected } from "@/store/preferencesSlice";

import { useAppSelector } from "./useAppSelector";
import { useHome } from "./useHome";

const DEFAULT_THEME_CHOICE: ThemeChoice = { themeId: FREE_THEME_ID, customColor: null };

export function useThemeChoice(me: Me | undefined): ThemeChoice {
  return useAppSelector((state) => state.preferences.theme) ?? me ?? DEFAULT_THEME_CHOICE;
}

/** Returns a function that applies a theme. The stored custom colour outlives a switch to a preset. */
export function useSelectTheme(): (themeId: ThemeId, customColor?: string) => void {
  const dispatch = useDispatch();
  const storedColor = useThemeChoice(useHome().me).customColor;
  return (themeId, customColor) =>
    dispatch(themeSelected({ themeId, customColor: customColor ?? storedColor }));
}
