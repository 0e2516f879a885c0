import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";

import { parseInvitationLink } from "@/lib/invitationCode";
import { PENDING_INVITATION_CODE_KEY } from "@/services/storage/storageKeys";

type CodeHandler = (code: string) => void;

let codeHandler: CodeHandler | null = null;

async function deliverPendingCode(): Promise<void> {
  const code = await AsyncStorage.getItem(PENDING_INVITATION_CODE_KEY);
  if (!code || !codeHandler) return;
  codeHandler(code);
  await AsyncStorage.removeItem(PENDING_INVITATION_CODE_KEY);
}

async function handleUrl(url: string | null): Promise<void> {
  const code = url && parseInvitationLink(url);
  if (!code) return;
  // Otherwise a restart from the crash screen would report the same link again.
  Linking.clearInitialURL();
  // The code is stored because the system can kill the app while the user reads the sign-in e-mail.
  await AsyncStorage.setItem(PENDING_INVITATION_CODE_KEY, code);
  await deliverPendingCode();
}

/** Records the link that launched the app and each later one. Returns the function that stops it. */
export function observeInvitationLinks(): () => void {
  void handleUrl(Linking.getLinkingURL());
  const subscription = Linking.addEventListener("url", ({ url }) => void handleUrl(url));
  return () => subscription.remove();
}

/** Passes `handler` the pending code, if any, and each later one. Returns the function that removes it. */
export function setInvitationCodeHandler(handler: CodeHandler): () => void {
  codeHandler = handler;
  void deliverPendingCode();
  return () => {
    codeHandler = null;
  };
}
