import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";
import { useCouplePhotoDeletion, useCouplePhotoUpload } from "@/hooks/useCouplePhoto";

function UploadProgress({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  const label = t("coupleProfile.photo.uploading");
  return (
    <Card style={styles.progressCard}>
      <Text variant="captionStrong">{label}</Text>
      <ProgressBar label={label} percent={percent} style={styles.progressBar} />
      <Text aria-hidden variant="captionStrong" color="primary">
        {t("common.percent", { value: Math.round(percent) })}
      </Text>
    </Card>
  );
}

export function PhotoActions({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  const { t } = useTranslation();
  const upload = useCouplePhotoUpload();
  const deletion = useCouplePhotoDeletion();
  const isPending = upload.isPending || deletion.isPending;

  if (upload.uploadPercent !== null) return <UploadProgress percent={upload.uploadPercent} />;
  return (
    <View style={styles.buttons}>
      {hasPhoto ? (
        <>
          <IconButton
            icon="camera"
            label={t("coupleProfile.photo.replace")}
            isDisabled={isPending}
            onPress={upload.pickAndUploadPhoto}
          />
          <IconButton
            icon="trash-outline"
            label={t("coupleProfile.photo.remove")}
            isDisabled={isPending}
            onPress={deletion.confirmAndDeletePhoto}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon="camera"
          label={t("coupleProfile.photo.add")}
          isLoading={isPending}
          onPress={upload.pickAndUploadPhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", justifyContent: "flex-end", gap: SPACING.sm },
  progressCard: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.sm,
  },
  progressBar: { flex: 1 },
});
