// Hermes has no Intl.PluralRules, which i18next needs.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/tr.js";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { resources } from "@/locales/resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof resources)["en"];
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: "en",
  initAsync: false,
  // Text components render strings literally, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
