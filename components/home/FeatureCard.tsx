import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { DAILY_QUIZ_POSTER } from "@/constants/posters";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface FeatureCardProps {
  streakLabel?: string;
  title: string;
  message: string;
  actionLabel: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** The dark card at the top of Home. */
export function FeatureCard({
  streakLabel,
  title,
  message,
  actionLabel,
  isLoading,
  onPress,
}: FeatureCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={[title, streakLabel, message, actionLabel].filter(Boolean).join(". ")}
      disabled={isLoading}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.content}>
        {streakLabel !== undefined && (
          <View style={styles.streak}>
            <Icon name="flame" size={15} color={BRAND_COLORS.gold} />
            <Text variant="captionStrong" style={styles.streakLabel}>
              {streakLabel}
            </Text>
          </View>
        )}
        <Text variant="question" style={[styles.text, styles.title]}>
          {title}
        </Text>
        <Text variant="caption" style={styles.text}>
          {message}
        </Text>
        <View style={styles.action}>
          {isLoading && <Spinner color={BRAND_COLORS.plum} />}
          <Text variant="captionStrong" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </View>
      </View>
      {!isLargeText && (
        <View style={styles.artwork}>
          <Image
            aria-hidden
            source={DAILY_QUIZ_POSTER}
            contentPosition={{ top: "35%", left: "50%" }}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 148,
    flexDirection: "row",
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.plum,
    overflow: "hidden",
  },
  content: {
    flex: 1,
    justifyContent: "center",
    paddingLeft: 18,
    paddingRight: SPACING.xs,
    paddingVertical: 14,
  },
  streak: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  streakLabel: { flexShrink: 1, color: BRAND_COLORS.gold },
  text: { color: BRAND_COLORS.onArtwork },
  title: { fontSize: 23, lineHeight: 30 },
  action: {
    maxWidth: "100%",
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    marginTop: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: BRAND_COLORS.onArtwork,
  },
  actionLabel: { flexShrink: 1, color: BRAND_COLORS.plum },
  artwork: {
    width: "42%",
    borderTopLeftRadius: 74,
    borderBottomLeftRadius: 74,
    overflow: "hidden",
  },
});
