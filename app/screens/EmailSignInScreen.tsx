import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { TextField } from "@/components/ui/TextField";
import { useSendSignInCode } from "@/hooks/useSignIn";
import { getRateLimitWaitSeconds, hasErrorCode, isTransientError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";

export function EmailSignInScreen({ navigation }: StackScreenProps<"EmailSignIn">): ReactNode {
  const { t } = useTranslation();
  const sendCode = useSendSignInCode();
  const [text, setText] = useState("");
  const [lastRecipient, setLastRecipient] = useState<string>();

  function handleSubmit(): void {
    if (sendCode.isPending) return;
    const email = text.trim();
    sendCode.mutate(email, {
      onSuccess(resendAtMs) {
        setLastRecipient(email.toLowerCase());
        navigation.navigate("VerificationCode", { email, resendAtMs });
      },
      // A resend limit must not keep the user from entering the code that they already have.
      onError(error) {
        const waitSeconds = getRateLimitWaitSeconds(error);
        if (waitSeconds === null || email.toLowerCase() !== lastRecipient) return;
        sendCode.reset();
        navigation.navigate("VerificationCode", {
          email,
          resendAtMs: Date.now() + waitSeconds * 1000,
        });
      },
    });
  }

  function getErrorMessage(): string | undefined {
    if (hasErrorCode(sendCode.error, "validation_failed")) return t("auth.email.invalid");
    return sendCode.error ? describeError(sendCode.error, t) : undefined;
  }

  return (
    <Screen>
      <ScreenHeader onLeave={navigation.goBack} />
      <FormScrollView>
        <FormIntroduction title={t("auth.email.title")}>{t("auth.email.message")}</FormIntroduction>
        <TextField
          autoFocus
          label={t("auth.email.label")}
          placeholder={t("auth.email.placeholder")}
          value={text}
          error={getErrorMessage()}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={(newText) => {
            setText(newText);
            if (sendCode.isError) sendCode.reset();
          }}
          onSubmitEditing={handleSubmit}
        />
        <Button
          label={t(isTransientError(sendCode.error) ? "common.retry" : "auth.email.submit")}
          isLoading={sendCode.isPending}
          onPress={handleSubmit}
        />
      </FormScrollView>
    </Screen>
  );
}
