import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/tokens";
import { useCreateNote } from "@/hooks/useDiscussion";
import { usePartnerName } from "@/hooks/useHome";
import { countCharacters, findTextError } from "@/lib/text";
import { describeError } from "@/services/api/describeError";
import type { NoteCreate } from "@/services/api/generated/types.gen";

interface NoteComposerProps {
  sessionId: string;
  draft: NoteCreate;
  onChange: (body: string) => void;
  /** Called once the note is sent or discarded. */
  onClose: () => void;
}

export function NoteComposer({
  sessionId,
  draft,
  onChange,
  onClose,
}: NoteComposerProps): ReactNode {
  const { t } = useTranslation();
  const name = usePartnerName();
  const createNote = useCreateNote(sessionId, onClose);
  const cause = findTextError(draft.body, MAX_NOTE_LENGTH);

  function getErrorMessage(): string | undefined {
    if (cause && cause !== "blank") return t(`errors.fields.${cause}`, { limit: MAX_NOTE_LENGTH });
    return createNote.error ? describeError(createNote.error, t) : undefined;
  }

  return (
    <View style={styles.composer}>
      <TextField
        multiline
        autoFocus={draft.body === ""}
        editable={!createNote.isPending}
        label={t("result.discussion.noteLabel", { name })}
        value={draft.body}
        error={getErrorMessage()}
        onChangeText={onChange}
      />
      <View style={styles.actions}>
        <Text variant="caption" color="textSecondary" style={styles.counter}>
          {countCharacters(draft.body)}/{MAX_NOTE_LENGTH}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t("result.discussion.discard")}
          onPress={onClose}
        />
        <Button
          size="small"
          icon="arrow-up"
          label={t("result.discussion.send")}
          isDisabled={cause !== null}
          isLoading={createNote.isPending}
          onPress={() => createNote.mutate(draft)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  counter: { flexGrow: 1 },
});
