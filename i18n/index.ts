import "./pluralRules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { isolateRightToLeftText } from "./bidi";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Every string is rendered as a text node, never as markup, so escaping only isolates right-to-left values.
  interpolation: { escape: isolateRightToLeftText },
});
