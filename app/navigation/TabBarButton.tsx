import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import type { TabParamList } from "./routes";

const TAB_ICONS = {
  Inbox: "mail",
  History: "time",
  Home: "albums",
  Coach: "chatbubble-ellipses",
  CoupleProfile: "heart",
} as const;

interface TabBarButtonProps {
  name: keyof TabParamList;
  isFocused: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarButton({
  name,
  isFocused,
  badgeCount,
  onPress,
}: TabBarButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(`common.tabs.${name}`);
  const color = isFocused ? "primary" : "textSecondary";
  const icon = isFocused ? TAB_ICONS[name] : (`${TAB_ICONS[name]}-outline` as const);
  return (
    <Touchable
      // iOS has no tab role: VoiceOver reads a button inside a tab bar as a tab.
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-selected={isFocused}
      aria-label={
        badgeCount > 0 ? t("common.tabWithCount", { tab: label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={styles.button}
    >
      {name === "Home" ? (
        <View
          style={[
            styles.raisedIcon,
            { backgroundColor: palette.primary, borderColor: palette.background },
          ]}
        >
          <Icon name={icon} size={26} color={palette.onPrimary} />
        </View>
      ) : (
        <View>
          <Icon name={icon} size={26} color={palette[color]} />
          {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
        </View>
      )}
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 50, alignItems: "center", justifyContent: "flex-end", gap: 1 },
  raisedIcon: {
    width: 66,
    height: 66,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: -3,
    borderRadius: RADIUS.pill,
    borderWidth: 5,
  },
  badge: { position: "absolute", top: -4, left: 19 },
});
