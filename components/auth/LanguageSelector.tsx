import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { LANGUAGE_NAMES, LANGUAGES } from "@/constants/languages";
import { useLanguage } from "@/hooks/useLanguage";
import { languageSelected } from "@/store/preferencesSlice";

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageSelector(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t("common.language")}
      options={OPTIONS}
      value={language}
      onChange={(value) => dispatch(languageSelected(value))}
    />
  );
}
