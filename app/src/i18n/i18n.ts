import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as de from "./de";
import * as en from "./en";

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, de: { ...de } },
  lng: "en",
  fallbackLng: "en",
  ns: NAMESPACES,
  defaultNS: "common",
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
