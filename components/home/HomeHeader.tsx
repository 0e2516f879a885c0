import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useHome } from "@/hooks/useHome";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";

import { PartnerStatusChip } from "./PartnerStatusChip";

/** A greeting that does not fit beside the buttons gets its own line under them. */
export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useHome();
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isCompact ? "heading" : "title"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.greeting}
      >
        {t("home.greeting", { name: me.displayName })}
      </Text>
      <View style={styles.actions}>
        <PartnerStatusChip />
        <IconButton
          icon="settings-outline"
          label={t("home.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  // On a shared line the greeting takes the free space; alone, the buttons spread to both edges.
  greeting: { maxWidth: "100%", flexGrow: 1000 },
  actions: { flexDirection: "row", flexGrow: 1, justifyContent: "space-between", gap: SPACING.sm },
});
