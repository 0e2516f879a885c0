import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/tokens";
import { usePartnerName } from "@/hooks/useHome";
import { usePalette } from "@/hooks/usePalette";
import { useReportContent } from "@/hooks/useReportContent";
import type { SessionNote } from "@/services/api/generated/types.gen";

export function NoteBubble({ note }: { note: SessionNote }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const partnerName = usePartnerName();
  const reportContent = useReportContent();
  return (
    <View style={styles.row}>
      <Avatar character={note.isMine ? "self" : "partner"} size={28} />
      <View style={[styles.bubble, { backgroundColor: palette.background }]}>
        <View style={styles.text}>
          <Text variant="captionStrong" color="textSecondary">
            {note.isMine ? t("common.you") : partnerName}
          </Text>
          <Text selectable>{note.body}</Text>
        </View>
        {!note.isMine && (
          <Touchable
            aria-label={t("result.report.note.action")}
            onPress={() => reportContent({ kind: "note", subjectId: note.id })}
            style={styles.reportButton}
          >
            <Icon name="flag-outline" size={15} color={palette.textSecondary} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  bubble: {
    flex: 1,
    flexDirection: "row",
    borderRadius: RADIUS.field,
    borderTopLeftRadius: SPACING.xs,
  },
  text: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  reportButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
