import type { Milestone, Quitline, Tip } from "@/types/content";
import currencyNames from "./currencies.json";
import milestones from "./milestones.json";
import quitlines from "./quitlines.json";
import tips from "./tips.json";

export const MILESTONES: readonly Milestone[] = milestones;
export const TIPS = tips as readonly Tip[];
export const QUITLINES: readonly Quitline[] = quitlines;

/** English names by ISO 4217 code, from the Unicode CLDR. Hermes has no `Intl.DisplayNames`. */
export const CURRENCY_NAMES: Readonly<Record<string, string>> = currencyNames;
