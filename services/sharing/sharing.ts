import { File, Paths } from "expo-file-system";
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
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareViewAsImage(viewRef) {
    const file = new File(Paths.cache, "twosay.png");
    file.write(await captureRef(viewRef, { result: "base64" }), { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
