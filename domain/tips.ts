import { TIPS } from "@/content";
import type { Tip } from "@/types/content";
import type { TipState, Trigger } from "@/types/model";

export interface TipDraw {
  tip: Tip;
  /** The tips shown in the current rotation, `tip` included. */
  shownIds: string[];
}

/** Lower ranks are drawn first: the chosen trigger's tips, then general ones, with planning advice last in each. */
function getTipRank(tip: Tip, trigger: Trigger | null): number {
  if (trigger !== null && tip.trigger === trigger) return Number(tip.isPlanning);
  return tip.isPlanning ? 4 : tip.trigger === null ? 2 : 3;
}

/** Draws a tip outside `shownIds`, and starts a new rotation once all were shown. `random` is in `[0, 1)`. */
export function drawTip(shownIds: string[], trigger: Trigger | null, random: number): TipDraw {
  const unseenTips = TIPS.filter((tip) => !shownIds.includes(tip.id));
  const isNewRotation = unseenTips.length === 0;
  const pool = isNewRotation ? TIPS.filter((tip) => tip.id !== shownIds.at(-1)) : unseenTips;
  const bestRank = Math.min(...pool.map((tip) => getTipRank(tip, trigger)));
  const candidates = pool.filter((tip) => getTipRank(tip, trigger) === bestRank);
  const tip = candidates[Math.floor(random * candidates.length)];
  return { tip, shownIds: isNewRotation ? [tip.id] : [...shownIds, tip.id] };
}

export function getTipText({ text, reduceText = text }: Tip, wordingContext?: "reduce"): string {
  return wordingContext === "reduce" ? reduceText : text;
}

export function isTipHelpful({ id }: Tip, tipStates: TipState[]): boolean {
  return tipStates.some(({ tipId, helpful }) => tipId === id && helpful);
}
