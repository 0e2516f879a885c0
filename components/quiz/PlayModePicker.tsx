import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useHome } from "@/hooks/useHome";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { usePalette } from "@/hooks/usePalette";

const PLAY_MODES = [
  { mode: "solo", icon: "person" },
  { mode: "couple", icon: "heart" },
  { mode: "guess", icon: "sparkles" },
  { mode: "send", icon: "paper-plane" },
] as const;

export type PlayMode = (typeof PLAY_MODES)[number]["mode"];

interface PlayModePickerProps {
  selectedMode: PlayMode;
  onSelect: (mode: PlayMode) => void;
}

export function PlayModePicker({ selectedMode, onSelect }: PlayModePickerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { couple } = useHome();
  const flexBasis = useIsLargeText() ? "100%" : "40%";
  const name = couple?.partnerName ?? t("play.intro.unlinkedPartnerName");
  return (
    <View role="radiogroup" aria-label={t("play.intro.modeGroup")} style={styles.grid}>
      {PLAY_MODES.map(({ mode, icon }) => {
        const title = t(`play.intro.${mode}.title`);
        const detail = t(`play.intro.${mode}.detail`, { name });
        const isSelected = mode === selectedMode;
        const isDisabled = mode !== "solo" && !couple;
        return (
          <TouchableCard
            key={mode}
            role="radio"
            aria-label={`${title}. ${detail}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(mode)}
            style={[
              styles.option,
              { flexBasis },
              isSelected && [styles.selected, { borderColor: palette.primary }],
              isDisabled && { backgroundColor: palette.background },
            ]}
          >
            <View style={styles.titleRow}>
              <IconTile icon={isDisabled ? "lock-closed" : icon} size={34} />
              <Text
                variant="bodyStrong"
                color={isDisabled ? "textSecondary" : "text"}
                style={styles.title}
              >
                {title}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </TouchableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  option: { flexGrow: 1, gap: SPACING.xs, padding: 11 },
  selected: { padding: 10, borderWidth: 2 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
});
