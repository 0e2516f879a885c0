import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface InvitationHeadingProps {
  title: string;
  message: string;
}

/** Announces its text, because a stage can change without a screen transition. */
export function InvitationHeading({ title, message }: InvitationHeadingProps): ReactNode {
  useAnnouncement(`${title} ${message}`);
  return (
    <View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
