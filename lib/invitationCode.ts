const CODE_LENGTH = 6;
const GROUP_LENGTH = 3;

// Codes omit I, L, O, 0 and 1, which are easily misread.
const CODE_CHARACTER = "[A-HJKMNP-Z2-9]";
const CODE_GROUP = `${CODE_CHARACTER}{${GROUP_LENGTH}}`;
const CODE = `${CODE_CHARACTER}{${CODE_LENGTH}}`;

const EXACT_CODE_PATTERN = new RegExp(`^${CODE}$`);
const LINK_PATTERN = new RegExp(`/join/(${CODE})\\b`, "i");

// Among other words, a code is recognised by a digit or by its capitals.
const EMBEDDED_CODE_PATTERNS = [
  new RegExp(`\\b(?=[a-z]*\\d)${CODE}\\b`, "i"),
  new RegExp(`\\b${CODE_GROUP}[ -]?${CODE_GROUP}\\b`),
];

export type InvitationCodeErrorCause = "length" | "character";

/** Maps Turkish and full-width letters to ASCII: "ş" to "s", "İ" to "I", "ı" to "i". */
function convertToAscii(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ı/g, "i");
}

function normalizeCode(text: string): string {
  return convertToAscii(text)
    .replace(/[^a-z0-9]/gi, "")
    .toUpperCase();
}

/** The code of a `twosay://join/CODE` or `https://…/join/CODE` link anywhere in `text`. */
export function parseInvitationLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

function findEmbeddedCode(text: string): string | null {
  for (const pattern of EMBEDDED_CODE_PATTERNS) {
    const match = pattern.exec(convertToAscii(text));
    if (match) return normalizeCode(match[0]);
  }
  return null;
}

/** The code in `text`, which is a typed code, a link or a whole message. */
export function parseInvitationCode(text: string): string | null {
  const typedCode = normalizeCode(text);
  if (EXACT_CODE_PATTERN.test(typedCode)) return typedCode;
  return parseInvitationLink(text) ?? findEmbeddedCode(text);
}

/** Why `parseInvitationCode` returned `null` for `text`. */
export function getInvitationCodeErrorCause(text: string): InvitationCodeErrorCause {
  return normalizeCode(text).length === CODE_LENGTH ? "character" : "length";
}

/** "K7M 4QX" */
export function formatInvitationCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}
