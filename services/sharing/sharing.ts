import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { RefObject } from "react";
import { Share, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Opens the system share sheet. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  /** On Android the view needs `collapsable={false}`. */
  shareViewAsImage(viewRef: RefObject<View | null>): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** A file outlives its share sheet, because the receiving app may read it later. */
  deleteSharedFiles(): void;
}

const SHARED_DIRECTORY_NAME = "shared";

function createSharedFile(fileName: string): File {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareViewAsImage(viewRef) {
    const file = createSharedFile("twosay.png");
    file.write(await captureRef(viewRef, { result: "base64" }), { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
  async shareJsonFile(fileName, json) {
    const file = createSharedFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
