import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import { usePalette } from "@/hooks/usePalette";

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the palette's primary colour. */
  color?: string;
}

export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.primary} />;
}
