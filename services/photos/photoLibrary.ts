import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";

// The server stores no more than this many pixels a side.
const MAX_PHOTO_SIZE = 1600;
const JPEG_QUALITY = 0.85;

export interface PickedPhoto {
  /** The JPEG, as a value for `FormData`. */
  file: Blob;
  deleteTemporaryFile(): void;
}

export interface PhotoLibrary {
  /** Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

/** Opens the system picker. Resolves to the URI of a cropped copy, or `null` if the user cancels. */
export async function pickImageUri(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0]?.uri ?? null;
}

/** Returns the URI of a downscaled JPEG copy. The picker can return HEIC, which the server refuses. */
export async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_SIZE)
    context.resize(width >= height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

function deletePickerFiles(pickedUri: string): void {
  new File(pickedUri).delete();
  // Android's crop step leaves a second copy here, with its EXIF data, and reports no URI for it.
  const pickerDirectory = new Directory(Paths.cache, "ImagePicker");
  if (pickerDirectory.exists) pickerDirectory.delete();
}

export const devicePhotoLibrary: PhotoLibrary = {
  requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  openPermissionSettings: () => Linking.openSettings(),
  async pickPhoto() {
    const sourceUri = await pickImageUri();
    if (sourceUri === null) return null;
    const uri = await convertToJpeg(sourceUri).finally(() => deletePickerFiles(sourceUri));
    return {
      // React Native's FormData takes this descriptor in place of a Blob, and streams the file.
      file: { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob,
      deleteTemporaryFile: () => new File(uri).delete(),
    };
  },
};
