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

const translate = i18n.t as (key: string, options?: object) => string;
const constantTextsByKey: Record<string, string> = {};

/** The language never changes while the app runs, so a text without `options` is looked up only once. */
export const t = ((key: string, options?: object) =>
  options ? translate(key, options) : (constantTextsByKey[key] ??= translate(key))) as typeof i18n.t;
