import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import type { CoachMessageResponse } from "@/services/api/generated/types.gen";

import { CoachBubble } from "./CoachBubble";
import { MessageBlock } from "./MessageBlock";

export function UserBubble({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.userBubble, { backgroundColor: palette.primary }]}>
      <Text selectable aria-label={t("coach.userMessage", { text })} color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

// Memoised because the thread renders again on each keystroke.
export const ThreadMessage = memo(function ThreadMessage({
  message,
}: {
  message: CoachMessageResponse;
}): ReactNode {
  if (message.role === "user") return <UserBubble text={message.body} />;
  return (
    <CoachBubble>
      {message.blocks.map((block, index) => (
        <MessageBlock key={index} block={block} />
      ))}
    </CoachBubble>
  );
});

const styles = StyleSheet.create({
  userBubble: {
    maxWidth: "84%",
    alignSelf: "flex-end",
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: 6,
  },
});
