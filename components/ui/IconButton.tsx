import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

export function RoundButton({ label, onPress, isDisabled, children }: RoundButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette.surface, borderColor: palette.border },
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<RoundButtonProps, "children"> {
  icon: IconName;
}

export function IconButton({ icon, ...props }: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <RoundButton {...props}>
      <Icon name={icon} size={21} color={palette.text} />
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
