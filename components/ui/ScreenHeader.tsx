import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from "@/constants/tokens";

import { IconButton } from "./IconButton";
import { MAX_FIXED_FONT_SCALE, Text } from "./Text";

interface ScreenHeaderProps {
  title?: string;
  titleAlign?: "left" | "center";
  /** `close` is for a screen that ends a flow. */
  leadingAction?: "back" | "close";
  onLeave: () => void;
  /** Trailing buttons. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  titleAlign = "center",
  leadingAction = "back",
  onLeave,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leadingAction === "back" ? "chevron-back" : "close"}
        label={t(`common.${leadingAction}`)}
        onPress={onLeave}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="label"
            align={titleAlign}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The header of a tab screen: a large title, then `children` as trailing content. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "62%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
