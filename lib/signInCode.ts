import { SIGN_IN_CODE_LENGTH } from "@/constants/limits";

/** The code after the field's text changed from `previousCode` to `text`, by typing, pasting or autofill. */
export function parseSignInCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const digitRuns = insertedText.replace(/[\s-]/g, "").match(/\d+/g) ?? [];
  const pastedCode = digitRuns.find((run) => run.length === SIGN_IN_CODE_LENGTH);
  if (pastedCode) return pastedCode;

  const digits = text.replace(/\D/g, "");
  if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;
  // Typing after a full, refused code starts a new one.
  return digits.slice(SIGN_IN_CODE_LENGTH, 2 * SIGN_IN_CODE_LENGTH);
}
