import { getBank } from "@/services/api/generated/sdk.gen";
import type { Bank } from "@/services/api/generated/types.gen";

import { readJson, writeJson } from "./jsonStorage";
import { QUESTION_BANK_KEY } from "./storageKeys";

const NOT_MODIFIED_STATUS = 304;

export interface QuestionBank extends Bank {
  etag: string;
}

export function readStoredQuestionBank(): Promise<QuestionBank | null> {
  return readJson(QUESTION_BANK_KEY);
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
  await writeJson(QUESTION_BANK_KEY, bank);
  return bank;
}
