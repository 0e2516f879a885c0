import type { Language } from "@/constants/languages";

import { useAppSelector } from "./useAppSelector";

export function useLanguage(): Language {
  return useAppSelector((state) => state.preferences.language);
}
