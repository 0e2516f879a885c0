import { resources } from "@/locales/resources";

import {
  getInvitationCodeErrorCause,
  parseInvitationCode,
  parseInvitationLink,
} from "./invitationCode";

function buildShareMessage(language, url) {
  return resources[language].translation.invitation.shareMessage
    .replace("{{code}}", "K7M4QX")
    .replace("{{url}}", url);
}

it.each([
  "K7M4QX",
  "k7m 4qx",
  "K7M-4QX",
  " k7m – 4qx\n",
  "“K7M4QX”.",
  "K7M\u00a04QX\u200b",
  "Ｋ７Ｍ４ＱＸ",
  "twosay://join/K7M4QX",
  "https://example.com/join/k7m4qx/?source=chat",
  "thanks, the code is k7m4qx",
  "kodumuz şu: K7M 4QX",
])("reads %j as K7M4QX", (text) => {
  expect(parseInvitationCode(text)).toBe("K7M4QX");
});

it.each(["en", "tr"])("reads the code of the whole shared message in %s", (language) => {
  const message = buildShareMessage(language, "https://abc234.example.com/join/K7M4QX");
  expect(parseInvitationCode(message)).toBe("K7M4QX");
});

it.each(["en", "tr"])("reads the code of the shared message without its link in %s", (language) => {
  expect(parseInvitationCode(buildShareMessage(language, ""))).toBe("K7M4QX");
});

it.each(["şçğü27", "ŞÇĞÜ27"])("reads the Turkish letters of %s as ASCII", (text) => {
  expect(parseInvitationCode(text)).toBe("SCGU27");
});

it.each([
  ["", "length"],
  ["K7M4Q", "length"],
  ["K7M4QXA", "length"],
  ["thanks, see you", "length"],
  ["K7M4Q0", "character"],
  ["k7m4qı", "character"],
  ["K7M4Qİ", "character"],
  ["K7M4QÖ", "character"],
])("refuses %j with the cause %s", (text, expectedCause) => {
  expect(parseInvitationCode(text)).toBeNull();
  expect(getInvitationCodeErrorCause(text)).toBe(expectedCause);
});

it.each(["twosay://", "twosay://join/", "twosay://join/K7M4QXA", "twosay://oauth?code=K7M4QX"])(
  "finds no invitation in the link %s",
  (url) => {
    expect(parseInvitationLink(url)).toBeNull();
  },
);
