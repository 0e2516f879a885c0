import { ChipButton } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type FakeSetting, updateFakeSetting } from "./fakeSetting";

export function FakeSettingPicker({ setting }: { setting: FakeSetting }): ReactNode {
  const [selectedOption, setSelectedOption] = useState(setting.value);

  function selectOption(option: string): void {
    updateFakeSetting(setting, option);
    setSelectedOption(option);
  }

  return (
    <View role="radiogroup" aria-label={setting.label}>
      <Text variant="captionStrong" color="textSecondary">
        {setting.label}
      </Text>
      <View style={styles.options}>
        {setting.options.map((option) => (
          <ChipButton
            key={option}
            label={option}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
