import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ChipButton } from "@/components/ui/Chip";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";

interface QuickRepliesProps {
  replies: string[];
  onSelect: (text: string) => void;
}

export function QuickReplies({ replies, onSelect }: QuickRepliesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("coach.quickReplies")}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {replies.map((text) => (
        <ChipButton key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
