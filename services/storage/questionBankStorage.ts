import { getBank } from "@/services/api/generated/sdk.gen";
import type { Bank } from "@/services/api/generated/types.gen";

import { readJson, writeJson } from "./jsonStorage";
import { QUESTION_BANK_KEY } from "./storageKeys";

const NOT_MODIFIED_STATUS = 304;

export interface QuestionBank extends Bank {
  etag: string;
}

/** Resolves to `null` for an unreadable bank too, which is then downloaded again. */
export function readStoredQuestionBank(): Promise<QuestionBank | null> {
  return readJson<QuestionBank>(QUESTION_BANK_KEY).catch(() => null);
}

/** Downloads and stores the bank, unless the server's still has the ETag of `cachedBank`. */
export async function refreshQuestionBank(
  cachedBank: QuestionBank | undefined,
): Promise<QuestionBank> {
  const response = await getBank({
    headers: { "if-none-match": cachedBank?.etag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED_STATUS,
  });
  if (cachedBank && response.status === NOT_MODIFIED_STATUS) return cachedBank;

  const bank = { ...response.data, etag: response.headers.etag };
  // With a full disk, the bank is still playable from memory.
  await writeJson(QUESTION_BANK_KEY, bank).catch(() => undefined);
  return bank;
}
