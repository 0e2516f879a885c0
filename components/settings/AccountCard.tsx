import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { TouchableCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useHome } from "@/hooks/useHome";

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email } = useHome().me;
  return (
    <TouchableCard
      aria-label={t("settings.name.edit", { name: displayName })}
      accessibilityHint={email}
      onPress={() => navigation.navigate("EditDisplayName")}
      style={styles.card}
    >
      <Avatar character="self" size={52} />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      <IconTile icon="create-outline" size={38} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  text: { flex: 1 },
});
