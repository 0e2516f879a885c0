import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { type IllustrationName, ILLUSTRATIONS } from "@/constants/artwork";

const MAX_HEIGHT = 200;
const MAX_WINDOW_FRACTION = 0.24;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const window = useWindowDimensions();
  const height = Math.min(MAX_HEIGHT, (window.height * MAX_WINDOW_FRACTION) / window.fontScale);
  return (
    <Image
      aria-hidden
      source={ILLUSTRATIONS[name]}
      contentFit="contain"
      style={{ width: "100%", height }}
    />
  );
}
