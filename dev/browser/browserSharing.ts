import type { Sharing } from "@/services/sharing/sharing";
import { captureRef } from "react-native-view-shot";

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = url;
  link.click();
}

function downloadText(fileName: string, text: string): void {
  downloadFile(fileName, URL.createObjectURL(new Blob([text])));
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareText: async (message) => downloadText("twosay.txt", message),
  shareViewAsImage: async (viewRef) =>
    downloadFile("twosay.png", await captureRef(viewRef, { result: "data-uri" })),
  shareJsonFile: async (fileName, json) => downloadText(fileName, json),
  deleteSharedFiles() {},
};
