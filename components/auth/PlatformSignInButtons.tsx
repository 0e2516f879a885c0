import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { PROVIDER_PALETTE_OVERRIDES } from "@/constants/identityProviders";
import { PaletteContext, usePalette } from "@/hooks/usePalette";
import { usePlatformSignIn } from "@/hooks/usePlatformSignIn";
import { useServices } from "@/hooks/useServices";
import { ApiError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";

export function PlatformSignInButtons(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { platformSignIns } = useServices();
  const { mutate: signIn, isPending, variables: activeSignIn, error } = usePlatformSignIn();
  const errorMessage =
    error instanceof ApiError
      ? describeError(error, t)
      : t("errors.codes.identity_provider_unavailable");
  return (
    <>
      {platformSignIns.map((platformSignIn) => {
        const { provider } = platformSignIn;
        return (
          <PaletteContext
            key={provider}
            value={{ ...palette, ...PROVIDER_PALETTE_OVERRIDES[provider] }}
          >
            <Button
              variant="secondary"
              icon={`logo-${provider}`}
              label={t(`platformSignIn.${provider}`)}
              isLoading={isPending && activeSignIn.provider === provider}
              onPress={() => {
                if (!isPending) signIn(platformSignIn);
              }}
            />
          </PaletteContext>
        );
      })}
      {error && <ErrorText message={errorMessage} />}
    </>
  );
}
