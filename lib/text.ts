export type TextErrorCause = "blank" | "control_character" | "too_long";

const INVISIBLE_TEXT_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;
// C0 and C1 controls other than tab and line breaks, and unpaired surrogates.
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\x7f-\x9f\ud800-\udfff]/u;

/** The length that limits apply to, as the server counts it: code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Why the server would refuse `text`, or `null` if it is valid. */
export function findTextError(text: string, maxLength: number): TextErrorCause | null {
  if (INVISIBLE_TEXT_PATTERN.test(text)) return "blank";
  if (CONTROL_CHARACTER_PATTERN.test(text.trim())) return "control_character";
  return countCharacters(text) > maxLength ? "too_long" : null;
}
