import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Poster } from "@/components/quiz/Poster";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { DAILY_QUIZ_POSTER } from "@/constants/posters";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { useOpenSession } from "@/hooks/useOpenSession";
import type { SessionSummary } from "@/services/api/generated/types.gen";

import { DeleteSessionButton } from "./DeleteSessionButton";
import { formatSessionTitle } from "./sessionText";

export const POSTER_SIZE = 56;
/** Below these window widths, at font scale 1, the status or the action goes under the text. */
const MIN_INLINE_WIDTH = { score: 300, other: 350 };

export interface SessionStatus {
  appearance: "primary" | "tinted" | "score" | "muted";
  text: string;
  /** Replaces `text` for screen readers. */
  label?: string;
}

function StatusIndicator({ appearance, text }: SessionStatus): ReactNode {
  if (appearance === "score") return <Text variant="heading">{text}</Text>;
  if (appearance === "muted")
    return (
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    );
  return <Chip tone={appearance} label={text} />;
}

interface SessionRowProps {
  session: SessionSummary;
  detail: string;
  status?: SessionStatus;
  /** A control with its own touch target. The rest of the row opens the session. */
  action?: ReactNode;
}

export function SessionRow({ session, detail, status, action }: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { width, fontScale } = useWindowDimensions();
  const title = formatSessionTitle(session, useLanguage(), t);
  const minInlineWidth = MIN_INLINE_WIDTH[status?.appearance === "score" ? "score" : "other"];
  const isNarrow = width / fontScale < minInlineWidth;
  const isActionBelow = isNarrow || status !== undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={[title, detail, status?.label ?? status?.text].filter(Boolean).join(". ")}
          onPress={() => openSession(session)}
          style={styles.summary}
        >
          {session.mode === "daily" ? (
            <Image aria-hidden source={DAILY_QUIZ_POSTER} style={styles.poster} />
          ) : (
            <Poster quiz={session.quiz} style={styles.poster} />
          )}
          <View style={isNarrow ? styles.stackedContent : styles.inlineContent}>
            <View style={styles.text}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            </View>
            {status && (
              <View>
                <StatusIndicator {...status} />
              </View>
            )}
          </View>
        </Touchable>
        {!isActionBelow && action && <View style={styles.inlineAction}>{action}</View>}
        <DeleteSessionButton session={session} title={title} />
      </View>
      {isActionBelow && action && <View style={styles.actionBelow}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 10, paddingRight: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  poster: { width: POSTER_SIZE, height: POSTER_SIZE, borderRadius: RADIUS.field },
  inlineContent: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  stackedContent: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
  text: { flexShrink: 1, maxWidth: "100%" },
  inlineAction: { marginLeft: SPACING.sm },
  actionBelow: {
    alignItems: "flex-start",
    marginLeft: POSTER_SIZE + SPACING.md,
    marginBottom: -SPACING.xs,
  },
});
