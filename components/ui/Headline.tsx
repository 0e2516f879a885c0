import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "./Text";

interface HeadlineProps {
  title: string;
  message: string;
  variant?: "title" | "question";
}

/** Announces its text, because it can change without a screen transition. */
export function Headline({ title, message, variant = "question" }: HeadlineProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View>
      <Text role="heading" variant={variant} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
