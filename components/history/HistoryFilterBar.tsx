import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ChipButton } from "@/components/ui/Chip";
import { SCREEN_PADDING } from "@/constants/tokens";
import type { HistoryFilter } from "@/hooks/useHistory";

const LABEL_KEYS = {
  all: "history.filters.all",
  solo: "common.modes.solo",
  couple: "common.modes.couple",
  guess: "common.modes.guess",
  custom: "common.modes.custom",
  daily: "history.filters.daily",
} as const satisfies Record<HistoryFilter, string>;

const FILTERS = Object.keys(LABEL_KEYS) as HistoryFilter[];

interface HistoryFilterBarProps {
  value: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ value, onChange }: HistoryFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("history.filterGroup")}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map((filter) => (
        <ChipButton
          key={filter}
          label={t(LABEL_KEYS[filter])}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING, marginBottom: -6 },
  content: { gap: 6, paddingHorizontal: SCREEN_PADDING },
});
