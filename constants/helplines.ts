export interface Helpline {
  purpose:
    "emergency" | "emergencyOrCrisis" | "crisis" | "domesticAbuse" | "socialSupport" | "directory";
  channel: "phone" | "website";
  /** A phone number as it is written locally, or a host name. */
  contact: string;
}

export const HELPLINE_DIRECTORY: Helpline = {
  purpose: "directory",
  channel: "website",
  contact: "findahelpline.com",
};

/** By ISO 3166-1 region code. */
export const HELPLINES_BY_REGION: Partial<Record<string, Helpline[]>> = {
  AU: [
    { purpose: "emergency", channel: "phone", contact: "000" },
    { purpose: "crisis", channel: "phone", contact: "13 11 14" },
    { purpose: "domesticAbuse", channel: "phone", contact: "1800 737 732" },
  ],
  CA: [
    { purpose: "emergency", channel: "phone", contact: "911" },
    { purpose: "crisis", channel: "phone", contact: "988" },
    { purpose: "domesticAbuse", channel: "website", contact: "sheltersafe.ca" },
  ],
  GB: [
    { purpose: "emergency", channel: "phone", contact: "999" },
    { purpose: "crisis", channel: "phone", contact: "116 123" },
    { purpose: "domesticAbuse", channel: "phone", contact: "0808 2000 247" },
  ],
  TR: [
    { purpose: "emergencyOrCrisis", channel: "phone", contact: "112" },
    { purpose: "socialSupport", channel: "phone", contact: "183" },
    { purpose: "domesticAbuse", channel: "phone", contact: "0212 656 96 96" },
  ],
  US: [
    { purpose: "emergency", channel: "phone", contact: "911" },
    { purpose: "crisis", channel: "phone", contact: "988" },
    { purpose: "domesticAbuse", channel: "phone", contact: "800-799-7233" },
  ],
};
