import { useMutation } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { getAccessToken } from "@/services/api/apiClient";
import { deleteCouplePhoto } from "@/services/api/generated/sdk.gen";
import { uploadPhoto } from "@/services/photos/uploadPhoto";

import { useConfirmation } from "./useConfirmation";
import { useErrorToast } from "./useErrorToast";
import { useRefresh } from "./useRefresh";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

/** An authenticated image source for the profile's relative `photoUrl`. */
export function useCouplePhotoSource(photoUrl: string): ImageSource {
  const { apiUrl } = useServices();
  return useMemo(
    () => ({ uri: apiUrl + photoUrl, headers: { Authorization: `Bearer ${getAccessToken()}` } }),
    [apiUrl, photoUrl],
  );
}

interface CouplePhotoUpload {
  pickAndUploadPhoto: () => void;
  /** True from the permission request until the upload ends. */
  isPending: boolean;
  /** From 0 to 100 during the upload, otherwise `null`. */
  uploadPercent: number | null;
}

export function useCouplePhotoUpload(): CouplePhotoUpload {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const refreshProfile = useRefresh("coupleProfile", "home");
  const [uploadPercent, setUploadPercent] = useState<number | null>(null);

  async function explainDeniedPermission(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: "images",
      title: t("coupleProfile.photo.deniedTitle"),
      message: t("coupleProfile.photo.deniedMessage"),
      confirmLabel: t("coupleProfile.photo.openSettings"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await photoLibrary.openPermissionSettings();
  }

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await photoLibrary.requestPermission())) return explainDeniedPermission();
      const photo = await photoLibrary.pickPhoto();
      if (photo === null) return;
      setUploadPercent(0);
      await uploadPhoto(photo, setUploadPercent);
      await refreshProfile();
      showToast(t("coupleProfile.photo.saved"));
    },
    onError: useErrorToast(),
    onSettled: () => setUploadPercent(null),
  });
  return { pickAndUploadPhoto: mutate, isPending, uploadPercent };
}

interface CouplePhotoDeletion {
  confirmAndDeletePhoto: () => void;
  isPending: boolean;
}

/** Deletes the photo for both partners. It needs no premium. */
export function useCouplePhotoDeletion(): CouplePhotoDeletion {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const refreshProfile = useRefresh("coupleProfile", "home");
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await deleteCouplePhoto();
      await refreshProfile();
      showToast(t("settings.photo.removed"));
    },
    onError: useErrorToast(),
  });

  async function confirmAndDeletePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: t("coupleProfile.photo.removeTitle"),
      message: t("coupleProfile.photo.removeMessage"),
      confirmLabel: t("coupleProfile.photo.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmAndDeletePhoto: () => void confirmAndDeletePhoto(), isPending };
}
