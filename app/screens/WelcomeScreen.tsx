import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { StackScreenProps } from "@/app/navigation/routes";
import { LanguageSelector } from "@/components/auth/LanguageSelector";
import { LegalNotice } from "@/components/auth/LegalNotice";
import { PlatformSignInButtons } from "@/components/auth/PlatformSignInButtons";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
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
  const wasRevoked = useAppSelector((state) => state.auth.wasRevoked);
  return (
    <Screen isFullBleed>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.artwork, { paddingTop: insets.top + (isCompact ? 0 : SPACING.xl) }]}>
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
          <LanguageSelector />
          <Button
            icon="mail"
            label={t("auth.welcome.continueWithEmail")}
            onPress={() => navigation.navigate("EmailSignIn")}
          />
          <PlatformSignInButtons />
          <LegalNotice />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  artwork: { flexGrow: 1, minHeight: 310 },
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
