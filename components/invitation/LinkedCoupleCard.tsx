import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { useHome, usePartnerName } from "@/hooks/useHome";

const AVATAR_SIZE = 68;

interface MemberProps {
  character: "self" | "partner";
  name: string | null;
}

function Member({ character, name }: MemberProps): ReactNode {
  return (
    <View style={styles.member}>
      <Avatar character={character} size={AVATAR_SIZE} />
      <Text variant="heading" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

export function LinkedCoupleCard(): ReactNode {
  const { me } = useHome();
  const partnerName = usePartnerName();
  return (
    <LinearGradient
      colors={[BRAND_COLORS.violet, BRAND_COLORS.rose]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Member character="self" name={me.displayName} />
      <View style={styles.icon}>
        <Icon name="infinite" size={36} color={BRAND_COLORS.gold} />
      </View>
      <Member character="partner" name={partnerName} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: SPACING.lg, borderRadius: RADIUS.card },
  member: { flex: 1, alignItems: "center", gap: SPACING.xs },
  name: { alignSelf: "stretch", color: BRAND_COLORS.onArtwork },
  icon: { height: AVATAR_SIZE, justifyContent: "center" },
});
