import { parseBackup } from "@/domain/backupFile";
import { buildBackup, buildLogs, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import fullBackup from "@/test/fixtures/backup-v1.json";
import { launchWithBackup } from "@/test/TestApp";
import { TRIGGERS } from "@/types/model";
import { eraseAllData, restoreBackup } from "../backupActions";
import { saveCopingPlan, saveCopingPlans, saveTipRotation, setTipHelpful } from "../copingActions";
import { addResistedCraving } from "../cravingActions";
import { saveDayAnswer, setDayMark, undoDayAnswer } from "../dayActions";
import { claimCelebration, deleteGoal, moveGoal, saveGoal, setGoalPurchased } from "../goalActions";
import { deleteLog, deleteMisdatedRecords, saveLog, undoLastLog } from "../logActions";
import { setMilestoneChecked } from "../milestoneActions";
import { completeOnboarding } from "../onboardingActions";
import { dismissPrompts, savePreferences } from "../preferenceActions";
import { changeProfile, convertCurrency } from "../profileActions";
import { saveShieldProgress } from "../shieldActions";
import { redeemWidgetToken } from "../widgetLinkActions";

function redeemStoredToken(context, command) {
  return redeemWidgetToken(context, command, context.store.getState().data.device.widgetToken);
}

const CALLS = [
  [
    completeOnboarding,
    { mode: "quit", quitDateTime: null, baselinePerDay: "5", perPack: "20", packPrice: "9", currency: "USD" },
  ],
  [saveLog, { dateTime: null, trigger: "stress", note: "A note" }],
  [saveLog, { dateTime: { date: "2027-01-01", time: "12:00" }, trigger: null, note: "" }, "log-2"],
  [deleteLog, "log-1"],
  [undoLastLog],
  [setDayMark, true],
  [setDayMark, false, "2026-12-31"],
  [redeemStoredToken, "log"],
  [redeemStoredToken, "smokeFree"],
  [saveShieldProgress, "2027-01-03", { walkDone: true }],
  [addResistedCraving],
  [saveCopingPlan, { trigger: "coffee", text: "Tea" }],
  [
    saveCopingPlans,
    { ...Object.fromEntries(TRIGGERS.map((trigger) => [trigger, ""])), stress: "Walk", quitReason: "Health" },
  ],
  [saveTipRotation, ["shortWalk"]],
  [setTipHelpful, "shortWalk", true],
  [saveGoal, { name: "Lamp", target: "30" }],
  [saveGoal, { name: "Books", target: "400" }, "goal-2"],
  [moveGoal, "goal-4", -1],
  [deleteGoal, "goal-2"],
  [setGoalPurchased, "goal-1", false],
  [claimCelebration],
  [setMilestoneChecked, "oxygen", true],
  [savePreferences, { theme: "light" }],
  [dismissPrompts, ["reason"]],
  [saveDayAnswer, ["2026-12-29"], { type: "smokeFree" }],
  [saveDayAnswer, ["2026-12-29"], { type: "estimate", quantity: "9" }],
  [undoDayAnswer, ["2026-12-31"]],
  [deleteMisdatedRecords],
  [changeProfile, { type: "removePrice", effectiveDate: "2027-01-02" }],
  [changeProfile, { type: "habit", scope: "correction", habit: { baselinePerDay: 20, perPack: 20, packPrice: 1 } }],
  [changeProfile, { type: "target", dailyTarget: 3 }],
  [changeProfile, { type: "correctQuitDate", quitAt: THREE_DAYS_AFTER_QUIT }],
  [
    changeProfile,
    {
      type: "newPeriod",
      approach: { mode: "reduce", startAt: THREE_DAYS_AFTER_QUIT, dailyTarget: 5 },
      relapseDate: "2027-01-02",
    },
  ],
  [convertCurrency, { currency: "JPY", rate: "160" }],
  [restoreBackup, parseBackup(JSON.stringify(buildBackup({ cigaretteLogs: buildLogs("2027-01-02", 600) })))],
  [eraseAllData],
];

test.each(CALLS.map(([action, ...args]) => [action.name, action, args]))(
  "%s leaves the database and the state unchanged when any one statement fails",
  async (_name, action, args) => {
    const app = await launchWithBackup(fullBackup);
    const { databaseFile } = app.services;
    const [tables, data] = [databaseFile.dumpTables(), app.data];
    let failureCount = 0;
    for (;;) {
      let statementCount = 0;
      // VACUUM follows the commit of an erase and only reclaims space.
      databaseFile.shouldFail = (sql) => sql !== "VACUUM" && statementCount++ === failureCount;
      const error = await app.runAction(action, ...args).then(
        () => null,
        (reason) => reason
      );
      if (statementCount <= failureCount) {
        expect(error).toBeNull();
        break;
      }
      expect(error.message).toBe("database or disk is full");
      expect(app.data).toBe(data);
      expect(databaseFile.dumpTables()).toEqual(tables);
      failureCount++;
    }
    expect(failureCount).toBeGreaterThan(0);
  }
);

test("the app opens with current figures when every write fails", async () => {
  const app = await launchWithBackup();
  app.services.databaseFile.shouldFail = (sql) => sql.startsWith("INSERT");
  await app.launchAt("2027-01-06T08:00:00Z");
  expect(app.state.status).toBe("ready");
  expect(app.summary).toMatchObject({ streakDays: 5, saved: 4250 });
});
