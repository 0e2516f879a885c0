import { SIGN_IN_CODE_LENGTH } from "@/constants/limits";

/** The code after the focused cell's text became `cellText`, by typing, pasting or autofill. */
export function applyCellText(code: string, cellText: string): string {
  const digitRuns = cellText.replace(/[\s-]/g, "").match(/\d+/g) ?? [];
  // The cell's previous digit precedes whatever was entered, so only the end of a run is new.
  const pastedRun = digitRuns.find((run) => run.length >= SIGN_IN_CODE_LENGTH);
  if (pastedRun) return pastedRun.slice(-SIGN_IN_CODE_LENGTH);

  const typedDigit = /\d$/.exec(cellText)?.[0];
  if (!typedDigit) return code;
  // Typing after a full, refused code starts a new one.
  return code.length === SIGN_IN_CODE_LENGTH ? typedDigit : code + typedDigit;
}
