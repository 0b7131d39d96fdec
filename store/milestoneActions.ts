import { getMinutesSinceQuit, listMilestones } from "@/domain/milestones";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";

/** Only a Ready milestone can be checked. */
export function setMilestoneChecked(context: AppContext, key: string, isChecked: boolean): Promise<AppData> {
  return commitPatch(context, ({ data: { history, milestoneChecks }, now }) => {
    if (!isChecked) return { milestoneChecks: milestoneChecks.filter((check) => check.key !== key) };
    const milestones = listMilestones(getMinutesSinceQuit(history.periods, Date.parse(now)), milestoneChecks);
    const isReady = milestones.some(({ milestone, status }) => milestone.key === key && status === "ready");
    return isReady ? { milestoneChecks: [...milestoneChecks, { key, checkedAt: now }] } : {};
  });
}
