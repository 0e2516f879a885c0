import { colord } from "colord";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { BrightnessSlider, HueSlider, SaturationSlider } from "reanimated-color-picker";

import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";

const CHANNELS = {
  hue: { Slider: HueSlider, hsvKey: "h", step: 15 },
  saturation: { Slider: SaturationSlider, hsvKey: "s", step: 10 },
  brightness: { Slider: BrightnessSlider, hsvKey: "v", step: 10 },
} as const;

interface ColorSliderProps {
  channel: keyof typeof CHANNELS;
  color: string;
  /** Called for a screen reader's adjustment. The surrounding `ColorPicker` reports drags. */
  onAdjust: (color: string) => void;
}

/** Replaces the library's accessibility element, whose value is always in English. */
export function ColorSlider({ channel, color, onAdjust }: ColorSliderProps): ReactNode {
  const { t } = useTranslation();
  const { Slider, hsvKey, step } = CHANNELS[channel];
  const label = t(`settings.color.${channel}`);
  const hsv = colord(color).toHsv();
  const value = hsv[hsvKey];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const newValue = nativeEvent.actionName === "increment" ? value + step : value - step;
    onAdjust(colord({ ...hsv, [hsvKey]: newValue }).toHex());
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={channel === "hue" ? `${value}°` : t("common.percent", { value })}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden style={styles.field}>
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
        <Slider style={styles.slider} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  slider: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
