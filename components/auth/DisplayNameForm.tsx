import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { MAX_DISPLAY_NAME_LENGTH } from "@/constants/limits";
import { useHome } from "@/hooks/useHome";
import { useUpdateMe } from "@/hooks/useUpdateMe";
import { findTextError } from "@/lib/text";
import { describeError } from "@/services/api/describeError";

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps): ReactNode {
  const { t } = useTranslation();
  const { me } = useHome();
  const updateMe = useUpdateMe();
  const [displayName, setDisplayName] = useState(me.displayName ?? "");
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSubmit(): void {
    const cause = findTextError(displayName, MAX_DISPLAY_NAME_LENGTH);
    if (cause)
      return setErrorMessage(t(`errors.fields.${cause}`, { limit: MAX_DISPLAY_NAME_LENGTH }));
    updateMe.mutate(
      { displayName },
      {
        onSuccess: () => onSaved?.(),
        onError: (error) => setErrorMessage(describeError(error, t)),
      },
    );
  }

  return (
    <>
      <TextField
        autoFocus
        label={t("auth.displayName.label")}
        value={displayName}
        error={errorMessage}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onChangeText={(text) => {
          setDisplayName(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={handleSubmit}
      />
      <Button label={submitLabel} isLoading={updateMe.isPending} onPress={handleSubmit} />
    </>
  );
}
