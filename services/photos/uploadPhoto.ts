import { uploadCouplePhoto } from "@/services/api/generated/sdk.gen";

import type { PickedPhoto } from "./photoLibrary";

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads `photo` as the couple photo, and deletes its temporary file whatever the outcome. */
export async function uploadPhoto(
  photo: PickedPhoto,
  onProgress: (percent: number) => void,
): Promise<void> {
  const formData = new FormData();
  formData.append("file", photo.file);
  try {
    await uploadCouplePhoto({
      body: { file: photo.file },
      // The generated serializer would turn React Native's file descriptor into a JSON string.
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress * 100),
    });
  } finally {
    photo.deleteTemporaryFile();
  }
}
