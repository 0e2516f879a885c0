import type { IdentityProvider } from "@/services/api/generated/types.gen";

export interface PlatformSignIn {
  provider: IdentityProvider;
  /** Opens the provider's prompt. Resolves to an ID token that carries `nonce`, or `null` if the user cancels. */
  requestIdentityToken(nonce: string): Promise<string | null>;
}
