import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useIsOnline } from "@/hooks/useIsOnline";

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Sits between a screen's header and its content. Renders nothing while online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon="cloud-offline"
      message={message ?? t("common.offlineBanner")}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.sm },
});
