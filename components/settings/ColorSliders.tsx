import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import ColorPicker from "reanimated-color-picker";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";

import { ColorSlider } from "./ColorSlider";

interface ColorSlidersProps {
  color: string;
  /** Called when a drag ends, with `#RRGGBB` in upper case, as the server stores it. */
  onChange: (color: string) => void;
}

export function ColorSliders({ color, onChange }: ColorSlidersProps): ReactNode {
  const handleChange = (hex: string): void => onChange(hex.toUpperCase());
  return (
    <ColorPicker
      value={color}
      boundedThumb
      sliderThickness={MIN_TOUCH_SIZE}
      thumbSize={MIN_TOUCH_SIZE}
      enableColorAnnouncements={false}
      onCompleteJS={({ hex }) => handleChange(hex)}
      style={styles.picker}
    >
      <ColorSlider channel="hue" color={color} onAdjust={handleChange} />
      <ColorSlider channel="saturation" color={color} onAdjust={handleChange} />
      <ColorSlider channel="brightness" color={color} onAdjust={handleChange} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
});
