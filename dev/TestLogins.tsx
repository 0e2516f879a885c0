import { Button } from "@/components/ui/Button";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useCompleteSignIn } from "@/hooks/useSignIn";
import type { Credentials } from "@/services/auth/credentialStorage";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";

import { postDevelopmentRoute } from "./developmentServer";

export function TestLogins({ onSelect }: { onSelect: () => void }): ReactNode {
  const completeSignIn = useCompleteSignIn();
  const showErrorToast = useErrorToast();

  function signInWithRoute(path: string, body: object): void {
    onSelect();
    postDevelopmentRoute<Credentials>(path, body).then(completeSignIn).catch(showErrorToast);
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Sign in as a new user"
        onPress={() =>
          signInWithRoute("/login", { email: `${randomUUID()}@example.com`, displayName: "Alex" })
        }
      />
      <Button
        variant="secondary"
        label="Sign in as Maya (linked)"
        onPress={() => signInWithRoute("/sample-login", { partner: "maya" })}
      />
      <Button
        variant="secondary"
        label="Sign in as Deniz (linked)"
        onPress={() => signInWithRoute("/sample-login", { partner: "deniz" })}
      />
    </>
  );
}
