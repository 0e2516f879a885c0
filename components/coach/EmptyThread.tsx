import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";

interface EmptyThreadProps {
  openers: string[];
  onSelect: (text: string) => void;
}

export function EmptyThread({ openers, onSelect }: EmptyThreadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration="coach"
        title={t("coach.empty.title")}
        message={t("coach.empty.message")}
      />
      {openers.map((text) => (
        <TouchableCard
          key={text}
          aria-label={text}
          onPress={() => onSelect(text)}
          style={styles.opener}
        >
          <Text variant="bodyStrong" style={styles.openerText}>
            {text}
          </Text>
          <Icon name="arrow-forward" size={18} />
        </TouchableCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.md,
  },
  opener: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 11,
    borderRadius: RADIUS.field,
  },
  openerText: { flex: 1 },
});
