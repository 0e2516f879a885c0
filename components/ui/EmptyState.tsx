import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IllustrationName } from "@/constants/artwork";
import { SPACING } from "@/constants/tokens";

import { Illustration } from "./Illustration";
import { Text } from "./Text";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The action, usually one `Button`. */
  children?: ReactNode;
}

/** Fills a scroll view that has no content to show: empty, waiting, expired, locked or failed. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  actions: {
    minWidth: 180,
    maxWidth: "100%",
    alignSelf: "center",
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
