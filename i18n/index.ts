import "./pluralRules";
import { createInstance } from "i18next";
import { isolateRightToLeftText } from "./bidi";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: false,
  nsSeparator: false,
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Every string is rendered as a text node, never as markup, so escaping only isolates right-to-left values.
  interpolation: { escape: isolateRightToLeftText },
});

/** The language never changes while the app runs, so components need no subscription to it. */
export const { t } = i18n;
