import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon, Rect } from "react-native-svg";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPECTRUM_COLORS } from "@/constants/customColors";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { getEffectivePalette, isDarkPalette, type ThemeChoice } from "@/lib/palette";

function SwatchFill({ theme }: { theme: ThemeChoice }): ReactNode {
  if (theme.themeId === "custom" && theme.customColor === null) {
    return (
      <LinearGradient
        colors={SPECTRUM_COLORS}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.gradient}
      />
    );
  }
  const palette = getEffectivePalette(theme, true);
  const [startColor, endColor] = isDarkPalette(palette)
    ? [palette.background, palette.primary]
    : [palette.primary, palette.accent];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 54" preserveAspectRatio="none">
      <Rect width={100} height={54} fill={startColor} />
      <Polygon points="86,0 100,0 100,54 32,54" fill={endColor} />
    </Svg>
  );
}

interface ThemeSwatchProps {
  theme: ThemeChoice;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function ThemeSwatch({ theme, isSelected, isLocked, onPress }: ThemeSwatchProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = t(`settings.theme.names.${theme.themeId}`);
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? t("settings.theme.locked", { theme: name }) : name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View
        style={[styles.outline, { borderColor: isSelected ? palette.primary : palette.surface }]}
      >
        <View style={styles.fill}>
          <SwatchFill theme={theme} />
          {(isLocked || isSelected) && (
            <View style={styles.icon}>
              <Icon
                name={isLocked ? "lock-closed" : "checkmark-circle"}
                size={18}
                color={BRAND_COLORS.onArtwork}
              />
            </View>
          )}
        </View>
      </View>
      <Text
        variant={isSelected ? "captionStrong" : "caption"}
        color={isSelected ? "text" : "textSecondary"}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: { flexGrow: 1, flexBasis: "30%" },
  outline: { padding: 2, borderWidth: 2, borderRadius: RADIUS.field + SPACING.xs },
  fill: { height: 54, borderRadius: RADIUS.field, overflow: "hidden" },
  gradient: { flex: 1 },
  icon: { position: "absolute", top: SPACING.sm, left: SPACING.sm },
});
