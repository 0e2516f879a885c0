import { getStringAsync } from "expo-clipboard";
import type { TFunction } from "i18next";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Headline } from "@/components/ui/Headline";
import { Illustration } from "@/components/ui/Illustration";
import { TextField } from "@/components/ui/TextField";
import { FONT_FAMILY } from "@/constants/tokens";
import { useErrorToast } from "@/hooks/useErrorToast";
import type { useOpenInvitation } from "@/hooks/useInvitation";
import { useToast } from "@/hooks/useToast";
import {
  formatInvitationCode,
  getInvitationCodeErrorCause,
  type InvitationCodeErrorCause,
  parseInvitationCode,
} from "@/lib/invitationCode";
import { ApiError, isTransientError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";

function describeRequestError(error: Error, t: TFunction): string {
  const attemptsLeft = error instanceof ApiError && error.details?.attemptsLeft;
  if (!attemptsLeft) return describeError(error, t);
  return `${describeError(error, t)} ${t("invitation.join.attemptsLeft", { count: attemptsLeft })}`;
}

interface InvitationCodeFormProps {
  initialCode: string | undefined;
  openInvitation: ReturnType<typeof useOpenInvitation>;
}

export function InvitationCodeForm({
  initialCode,
  openInvitation,
}: InvitationCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [text, setText] = useState(initialCode ? formatInvitationCode(initialCode) : "");
  const [errorCause, setErrorCause] = useState<InvitationCodeErrorCause | null>(null);

  function handleTextChange(newText: string): void {
    // Incomplete text stays as typed, because rewriting it disturbs Android keyboards.
    const code = parseInvitationCode(newText);
    setText(code ? formatInvitationCode(code) : newText);
    setErrorCause(null);
    if (openInvitation.isError) openInvitation.reset();
  }

  function handleClipboardText(clipboardText: string): void {
    if (parseInvitationCode(clipboardText)) handleTextChange(clipboardText);
    else showToast(t("invitation.join.emptyClipboard"), "info");
  }

  function handleSubmit(): void {
    if (openInvitation.isPending) return;
    const code = parseInvitationCode(text);
    // A malformed code is not sent, because it would use up one of the user's attempts.
    if (code) openInvitation.mutate(code);
    else setErrorCause(getInvitationCodeErrorCause(text));
  }

  function getErrorMessage(): string | undefined {
    if (errorCause) return t(`invitation.join.errors.${errorCause}`);
    return openInvitation.error ? describeRequestError(openInvitation.error, t) : undefined;
  }

  return (
    <FormScrollView>
      <Illustration name="linkPartner" />
      <Headline
        variant="title"
        title={t("invitation.join.title")}
        message={t("invitation.join.message")}
      />
      <TextField
        autoFocus={!initialCode}
        label={t("invitation.join.label")}
        placeholder="••• •••"
        value={text}
        error={getErrorMessage()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        maxFontSizeMultiplier={1.3}
        inputStyle={styles.input}
        onChangeText={handleTextChange}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={t(isTransientError(openInvitation.error) ? "common.retry" : "common.continue")}
        isLoading={openInvitation.isPending}
        onPress={handleSubmit}
      />
      <Button
        variant="text"
        icon="clipboard-outline"
        label={t("invitation.join.paste")}
        onPress={() => getStringAsync().then(handleClipboardText, showErrorToast)}
      />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILY.bold, fontSize: 28, letterSpacing: 5, textAlign: "center" },
});
