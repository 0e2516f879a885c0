import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";
import { useUpdateStartDate } from "@/hooks/useCoupleProfile";
import { useLanguage } from "@/hooks/useLanguage";
import { parseCalendarDate } from "@/lib/calendarDate";
import { formatLongDate } from "@/lib/dates";
import type { CoupleProfile } from "@/services/api/generated/types.gen";

import { StartDatePicker } from "./StartDatePicker";

const MIN_TEXT_WIDTH = 100;

interface CardText {
  title: string;
  caption: string;
  label: string;
}

function useCardText({ startDate, daysTogether }: CoupleProfile): CardText {
  const { t } = useTranslation();
  const language = useLanguage();
  if (startDate === null || daysTogether === null) {
    return {
      title: t("coupleProfile.startDate.title"),
      caption: t("coupleProfile.startDate.emptyMessage"),
      label: t("coupleProfile.startDate.set"),
    };
  }
  const title = t("coupleProfile.startDate.daysTogether", { count: daysTogether });
  const date = formatLongDate(parseCalendarDate(startDate), language);
  const caption = t("coupleProfile.startDate.since", { date });
  const label = `${daysTogether} ${title}, ${caption}. ${t("coupleProfile.startDate.change")}`;
  return { title, caption, label };
}

export function DaysTogetherCard({ profile }: { profile: CoupleProfile }): ReactNode {
  const { title, caption, label } = useCardText(profile);
  const { mutate: updateStartDate, isPending } = useUpdateStartDate();
  const { fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <TouchableCard
        aria-label={label}
        disabled={isPending}
        onPress={() => setIsPickerOpen(true)}
        style={styles.card}
      >
        <View style={styles.summary}>
          {profile.daysTogether !== null && (
            <Text variant="hero" color="primary">
              {profile.daysTogether}
            </Text>
          )}
          <View style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
            <Text variant={profile.daysTogether === null ? "heading" : "bodyStrong"}>{title}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
        </View>
        <View style={styles.icon}>{isPending ? <Spinner /> : <IconTile icon="calendar" />}</View>
      </TouchableCard>
      {isPickerOpen && (
        <StartDatePicker
          startDate={profile.startDate}
          onSelect={updateStartDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 92,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
  },
  icon: { width: MIN_TOUCH_SIZE },
});
