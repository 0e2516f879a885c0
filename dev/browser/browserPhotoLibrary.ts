import { convertToJpeg, type PhotoLibrary, pickImageUri } from "@/services/photos/photoLibrary";

import { createFakeSetting } from "../fakeSetting";

export const photoPermissionSetting = createFakeSetting("Photo permission (preview)", [
  "granted",
  "denied",
]);

/** A browser has no photo permission, system settings or file URIs. */
export const browserPhotoLibrary: PhotoLibrary = {
  requestPermission: async () => photoPermissionSetting.value === "granted",
  async openPermissionSettings() {
    photoPermissionSetting.value = "granted";
  },
  async pickPhoto() {
    const sourceUri = await pickImageUri();
    if (sourceUri === null) return null;
    const uri = await convertToJpeg(sourceUri);
    const response = await fetch(uri);
    return { file: await response.blob(), deleteTemporaryFile: () => URL.revokeObjectURL(uri) };
  },
};
