import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable, type TouchableProps } from "./Touchable";

interface PlainIconButtonProps extends Omit<TouchableProps, "style"> {
  icon: IconName;
  isLoading?: boolean;
}

/** A muted icon without a frame, for a secondary action inside a card. */
export function PlainIconButton({
  icon,
  isLoading = false,
  ...props
}: PlainIconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable aria-busy={isLoading} disabled={isLoading} style={styles.button} {...props}>
      {isLoading ? <Spinner /> : <Icon name={icon} color={palette.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
