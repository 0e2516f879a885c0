import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox } from "@/components/ui/Checkbox";
import { ChipButton } from "@/components/ui/Chip";
import { SPACING } from "@/constants/tokens";
import { useSetDiscussed } from "@/hooks/useDiscussion";
import { useNoteDraft } from "@/hooks/useNoteDraft";
import type { Comparison } from "@/services/api/generated/types.gen";

import { NoteBubble } from "./NoteBubble";
import { NoteComposer } from "./NoteComposer";

interface MismatchDiscussionProps {
  sessionId: string;
  comparison: Comparison;
}

export function MismatchDiscussion({ sessionId, comparison }: MismatchDiscussionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questionId, notes, discussedAt } = comparison;
  const { draft, saveDraft, deleteDraft } = useNoteDraft(sessionId, questionId);
  const setDiscussed = useSetDiscussed(sessionId, questionId);
  const isDiscussed = setDiscussed.isPending ? setDiscussed.variables : discussedAt !== null;
  return (
    <>
      {notes.map((note) => (
        <NoteBubble key={note.id} note={note} />
      ))}
      {draft ? (
        <NoteComposer
          sessionId={sessionId}
          draft={draft}
          onChange={saveDraft}
          onClose={deleteDraft}
        />
      ) : (
        <View style={styles.actions}>
          <View style={styles.buttons}>
            <ChipButton
              icon="create-outline"
              label={t("result.discussion.addNote")}
              onPress={() => saveDraft("")}
            />
            <ChipButton
              icon="chatbubble-ellipses-outline"
              label={t("result.discussion.askCoach")}
              onPress={() =>
                navigation.navigate(
                  "Tabs",
                  { screen: "Coach", params: { sessionId, questionId } },
                  { pop: true },
                )
              }
            />
          </View>
          <Checkbox
            label={t("result.discussion.markDiscussed")}
            isChecked={isDiscussed}
            onChange={setDiscussed.mutate}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The controls' touch targets already include this much empty space.
  actions: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
