import { useDispatch } from "react-redux";

import type { ThemeId } from "@/constants/themes";
import { themeSelected } from "@/store/preferencesSlice";

import { useThemeChoice } from "./useEffectivePalette";
import { useHome } from "./useHome";

/** Returns a function that applies a theme. The stored custom colour outlives a switch to a preset. */
export function useSelectTheme(): (themeId: ThemeId, customColor?: string) => void {
  const dispatch = useDispatch();
  const storedColor = useThemeChoice(useHome().me).customColor;
  return (themeId, customColor) =>
    dispatch(themeSelected({ themeId, customColor: customColor ?? storedColor }));
}
