import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function ResultHeadline({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View>
      <Text role="heading" variant="question" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
