import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BRAND_COLORS } from "@/constants/tokens";
import { useCouplePhotoSource } from "@/hooks/useCouplePhoto";
import { useIsOnline } from "@/hooks/useIsOnline";

const RETRY_DELAY_MS = 10_000;

const { scrim, scrimTransparent } = BRAND_COLORS;

/** Fills its parent, darkened at the top for the status bar and at the bottom for the names. */
export function CouplePhoto({ photoUrl }: { photoUrl: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const source = useCouplePhotoSource(photoUrl);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  useEffect(() => {
    if (failedUrl === null || !isOnline) return;
    const timer = setTimeout(() => setFailedUrl(null), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedUrl, isOnline]);

  return (
    <>
      {failedUrl !== photoUrl && (
        <Image
          accessible
          accessibilityLabel={t("coupleProfile.photo.label")}
          source={source}
          // A copy on disk would outlive an unlink or a sign-out.
          cachePolicy="memory"
          transition={250}
          onError={() => setFailedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[scrim, scrimTransparent, scrimTransparent, scrim]}
        locations={[0, 0.28, 0.5, 0.82]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
