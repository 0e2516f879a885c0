import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { StackScreenProps } from "@/app/navigation/routes";
import { LanguageSelector } from "@/components/auth/LanguageSelector";
import { LegalNotice } from "@/components/auth/LegalNotice";
import { PlatformSignInButtons } from "@/components/auth/PlatformSignInButtons";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FullBleedScrollView } from "@/components/ui/FullBleedScrollView";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { WELCOME_ARTWORK } from "@/constants/artwork";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import { usePalette } from "@/hooks/usePalette";

export function WelcomeScreen({ navigation }: StackScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();
  // Any shorter, and the wordmark would lie on the artwork's pale heart.
  const minArtworkHeight = useWindowDimensions().width * (isCompact ? 0.92 : 1.05);
  const { wasRevoked, wasAccountDeleted } = useAppSelector((state) => state.auth);
  return (
    <Screen isFullBleed>
      <FullBleedScrollView bounces={false} contentContainerStyle={styles.content}>
        <View
          style={[
            styles.artwork,
            { minHeight: minArtworkHeight, paddingTop: insets.top + (isCompact ? 0 : SPACING.lg) },
          ]}
        >
          <Image
            aria-hidden
            source={WELCOME_ARTWORK}
            contentPosition={{ top: "25%", left: "50%" }}
            style={StyleSheet.absoluteFill}
          />
          <Text
            role="heading"
            variant="figure"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.wordmark}
          >
            Twosay
          </Text>
        </View>
        <View
          style={[
            styles.panel,
            isCompact && styles.compactPanel,
            { backgroundColor: palette.background, paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <Text variant={isCompact ? "heading" : "title"} align="center">
            {t("auth.welcome.headline")}
          </Text>
          {/* A short screen needs this space for the sign-in buttons. */}
          {!isCompact && (
            <Text color="textSecondary" align="center">
              {t("auth.welcome.message")}
            </Text>
          )}
          {wasRevoked && <Banner icon="log-out" message={t("errors.codes.unauthenticated")} />}
          {wasAccountDeleted && (
            <Banner icon="checkmark-circle" message={t("settings.deletion.done")} />
          )}
          <LanguageSelector />
          <Button
            icon="mail"
            label={t("auth.welcome.continueWithEmail")}
            onPress={() => navigation.navigate("EmailSignIn")}
          />
          <PlatformSignInButtons />
          <LegalNotice />
        </View>
      </FullBleedScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  artwork: { flexGrow: 1 },
  compactPanel: { gap: SPACING.sm, paddingTop: SPACING.lg },
  wordmark: { color: BRAND_COLORS.onArtwork },
  panel: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    paddingHorizontal: 20,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
