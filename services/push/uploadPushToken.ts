import { getAccessToken } from "@/services/api/apiClient";
import { updateMe } from "@/services/api/generated/sdk.gen";
import type { CredentialStorage } from "@/services/auth/credentialStorage";

import type { Push } from "./Push";

/**
 * Sends the device token to the server if it changed, or `null` if the permission was withdrawn. The
 * server stores it per auth session, so the last uploaded value is kept with the credentials.
 */
export async function uploadPushToken(
  push: Push,
  credentialStorage: CredentialStorage,
): Promise<void> {
  const pushToken = await push.register();
  const credentials = await credentialStorage.readCredentials();
  if (!credentials || pushToken === (credentials.uploadedPushToken ?? null)) return;

  await updateMe({ body: { pushToken } });
  // Writing after a sign-out during the request would restore the deleted credentials.
  if (getAccessToken() === credentials.accessToken)
    await credentialStorage.writeCredentials({ ...credentials, uploadedPushToken: pushToken });
}
