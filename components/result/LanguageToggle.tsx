import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { RoundButton } from "@/components/ui/IconButton";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { useLanguage } from "@/hooks/useLanguage";
import { languageSelected } from "@/store/preferencesSlice";

export function LanguageToggle(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const otherLanguage = useLanguage() === "en" ? "tr" : "en";
  return (
    <RoundButton
      label={t("result.switchLanguage")}
      onPress={() => dispatch(languageSelected(otherLanguage))}
    >
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {otherLanguage.toUpperCase()}
      </Text>
    </RoundButton>
  );
}
