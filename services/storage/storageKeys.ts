/** Part of every key. A change to a stored shape raises it and migrates the older keys. */
const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = `twosay.v${STORAGE_FORMAT_VERSION}`;

export const CREDENTIALS_KEY = `${KEY_PREFIX}.credentials`;
export const PENDING_INVITATION_CODE_KEY = `${KEY_PREFIX}.pendingInvitationCode`;
export const PREFERENCES_KEY = `${KEY_PREFIX}.preferences`;
export const QUESTION_BANK_KEY = `${KEY_PREFIX}.questionBank`;

export function getUserKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}.user.${userId}.`;
}
