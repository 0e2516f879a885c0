import { Image } from "expo-image";
import type { ReactNode } from "react";

import { AVATARS } from "@/constants/artwork";

interface AvatarProps {
  character: keyof typeof AVATARS;
  size: number;
}

export function Avatar({ character, size }: AvatarProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={AVATARS[character]}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
