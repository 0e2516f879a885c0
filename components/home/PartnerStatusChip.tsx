import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/tokens";
import { useHome } from "@/hooks/useHome";
import { usePalette } from "@/hooks/usePalette";

export function PartnerStatusChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { linkStatus } = useHome();
  const status = t(`home.linkStatus.${linkStatus}`);
  const isLinked = linkStatus === "linked";

  function handlePress(): void {
    if (isLinked) navigation.navigate("Tabs", { screen: "CoupleProfile" });
    else navigation.navigate("Invitation");
  }

  return (
    <Touchable
      aria-label={t("home.linkStatusLabel", { status })}
      onPress={handlePress}
      style={[styles.chip, { backgroundColor: palette.surfaceTint }]}
    >
      {isLinked ? (
        <Avatar character="partner" size={28} />
      ) : (
        <Icon name={linkStatus === "waiting" ? "hourglass" : "heart-half"} size={18} />
      )}
      <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
        {status}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
