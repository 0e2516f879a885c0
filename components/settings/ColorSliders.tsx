import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ColorPicker, {
  BrightnessSlider,
  HueSlider,
  SaturationSlider,
} from "reanimated-color-picker";

import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";

const SLIDERS = [
  { channel: "hue", Slider: HueSlider },
  { channel: "saturation", Slider: SaturationSlider },
  { channel: "brightness", Slider: BrightnessSlider },
] as const;

interface ColorSlidersProps {
  color: string;
  /** Called when a drag ends, with `#RRGGBB` in upper case, as the server stores it. */
  onChange: (color: string) => void;
}

export function ColorSliders({ color, onChange }: ColorSlidersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ColorPicker
      value={color}
      boundedThumb
      sliderThickness={MIN_TOUCH_SIZE}
      thumbSize={MIN_TOUCH_SIZE}
      enableColorAnnouncements={false}
      onCompleteJS={({ hex }) => onChange(hex.toUpperCase())}
      style={styles.picker}
    >
      {SLIDERS.map(({ channel, Slider }) => (
        <View key={channel} style={styles.field}>
          <Text aria-hidden variant="captionStrong" color="textSecondary">
            {t(`settings.color.${channel}`)}
          </Text>
          <Slider accessibilityLabel={t(`settings.color.${channel}`)} style={styles.slider} />
        </View>
      ))}
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  field: { gap: SPACING.xs },
  slider: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
