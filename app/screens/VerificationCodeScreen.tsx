import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { VerificationCodeInput } from "@/components/auth/VerificationCodeInput";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { SIGN_IN_CODE_LENGTH } from "@/constants/limits";
import { useCountdown } from "@/hooks/useCountdown";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useSendSignInCode, useVerifySignInCode } from "@/hooks/useSignIn";
import { useToast } from "@/hooks/useToast";
import { formatCountdown } from "@/lib/dates";
import { describeError } from "@/services/api/describeError";

export function VerificationCodeScreen({
  navigation,
  route,
}: StackScreenProps<"VerificationCode">): ReactNode {
  const { email, resendAtMs } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const verifyCode = useVerifySignInCode();
  const sendCode = useSendSignInCode();
  const secondsUntilResend = useCountdown(resendAtMs);
  const [code, setCode] = useState("");

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate({ email, code: newCode });
    else verifyCode.reset();
  }

  function handleCodeResent(nextResendAtMs: number): void {
    navigation.setParams({ resendAtMs: nextResendAtMs });
    handleCodeChange("");
    showToast(t("auth.code.resent"));
  }

  return (
    <Screen>
      <ScreenHeader onLeave={navigation.goBack} />
      <FormScrollView>
        <FormIntroduction title={t("auth.code.title")}>
          {t("auth.code.beforeEmail")} <Text variant="bodyStrong">{email}</Text>.{" "}
          {t("auth.code.afterEmail")}
        </FormIntroduction>
        <VerificationCodeInput
          code={code}
          hasError={verifyCode.isError}
          onChange={handleCodeChange}
        />
        {verifyCode.isError && <ErrorText message={describeError(verifyCode.error, t)} />}
        <Button
          label={t(verifyCode.isError ? "auth.code.tryAgain" : "auth.code.submit")}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate({ email, code })}
        />
        <Button
          variant="text"
          size="small"
          label={
            secondsUntilResend > 0
              ? t("auth.code.resendIn", { time: formatCountdown(secondsUntilResend) })
              : t("auth.code.resend")
          }
          isDisabled={secondsUntilResend > 0}
          isLoading={sendCode.isPending}
          onPress={() =>
            sendCode.mutate(email, { onSuccess: handleCodeResent, onError: showErrorToast })
          }
        />
      </FormScrollView>
    </Screen>
  );
}
