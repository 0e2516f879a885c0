export const LANGUAGES = ["en", "tr"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that it is readable whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", tr: "Türkçe" };
