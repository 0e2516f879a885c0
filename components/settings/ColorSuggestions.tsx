import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { SUGGESTED_COLORS } from "@/constants/customColors";
import { BRAND_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/tokens";

interface ColorSuggestionsProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function ColorSuggestions({ selectedColor, onSelect }: ColorSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("settings.color.suggestionGroup")} style={styles.row}>
      {SUGGESTED_COLORS.map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`settings.color.suggestions.${name}`)}
          aria-checked={color === selectedColor}
          onPress={() => onSelect(color)}
          style={[styles.swatch, { backgroundColor: color }]}
        >
          {color === selectedColor && (
            <Icon name="checkmark-circle" color={BRAND_COLORS.onArtwork} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  swatch: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
  },
});
