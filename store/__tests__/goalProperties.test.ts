import * as fc from "fast-check";
import { addDays, HOUR_MS } from "@/domain/calendar";
import { buildLedger } from "@/domain/ledger";
import { toMinorUnits } from "@/domain/money";
import { backupArbitrary, priceArbitrary, PROPERTY_NOW, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { answerDayQuestions, claimGoalNames, correctPackPrice, logQuantity } from "@/test/goalSteps";
import { launchWithBackup } from "@/test/TestApp";
import { deleteGoal, moveGoal, saveGoal, setGoalPurchased, undoGoalChange } from "../goalActions";
import { undoLastLog } from "../logActions";
import { changeProfile } from "../profileActions";

const sumBy = (items, key) => items.reduce((sum, item) => sum + item[key], 0);
const filterGoals = (app, isMatch) => app.data.goalFunding.goals.filter(isMatch);
const listFullGoalIds = (app) => filterGoals(app, ({ status }) => status !== "open").map(({ goal }) => goal.id);
const isPurchasable = ({ status, isUnconfirmed }) => status === "reached" && !isUnconfirmed;
const getPeakSaved = ({ summary }) => Math.max(...summary.days.map((day) => toMinorUnits(day.openingSaved, "EUR")));

/** Returns a step that runs `run` on one of the goals that satisfy `isMatch`, if there is any. */
function createGoalStep(run, isMatch = () => true) {
  return async (app, values, model) => {
    const candidates = filterGoals(app, isMatch);
    if (candidates.length > 0) await run(app, candidates[values.index % candidates.length], values, model);
  };
}

/** `model.spent` is the sum of the purchases that the user has made and not withdrawn. */
const STEPS = {
  addGoal: (app, { price }) => app.runAction(saveGoal, { name: "Added", target: price.toFixed(2) }),
  editTarget: createGoalStep((app, { goal }, { price }) =>
    app.runAction(saveGoal, { name: goal.name, target: (3 * price).toFixed(2) }, goal.id)
  ),
  moveGoal: createGoalStep((app, { goal }, { count }) => app.runAction(moveGoal, goal.id, count % 2 ? 1 : -1)),
  deleteGoal: createGoalStep((app, { goal }) => app.runAction(deleteGoal, goal.id)),
  purchaseGoal: createGoalStep(async (app, { goal, target }, _, model) => {
    await app.runAction(setGoalPurchased, goal.id, true);
    model.spent += target;
    expect(model.spent).toBeLessThanOrEqual(getPeakSaved(app));
  }, isPurchasable),
  withdrawPurchase: createGoalStep(
    async (app, { goal, target }, _, model) => {
      await app.runAction(setGoalPurchased, goal.id, false);
      model.spent -= target;
    },
    ({ status }) => status === "purchased"
  ),
  undoEdit: createGoalStep(async (app, { goal }, { count }) => {
    const { goalFunding } = app.data;
    await app.runAction(undoGoalChange, await app.runAction(count % 2 ? moveGoal : deleteGoal, goal.id, 1));
    expect(app.data.goalFunding).toEqual(goalFunding);
  }),
  async logToday(app, { count }) {
    const fullGoalIds = listFullGoalIds(app);
    await logQuantity(app, 4 * count);
    expect(listFullGoalIds(app)).toEqual(fullGoalIds);
  },
  logEarlierDate: (app, { count, index }) => logQuantity(app, count, addDays(app.summary.today.date, -1 - index)),
  undoLog: (app) => app.runAction(undoLastLog),
  correctPrice: (app, { price }) => correctPackPrice(app, price),
  quitNow: (app) =>
    app.runAction(changeProfile, {
      type: "newPeriod",
      approach: { mode: "quit", startAt: new Date().toISOString(), dailyTarget: null },
    }),
  skipHours: (app, { count }) => app.launchAt(Date.now() + 5 * count * HOUR_MS),
  confirmDays: (app) => answerDayQuestions(app),
  async launchWithWrongClock(app, { count, index }) {
    await claimGoalNames(app);
    const [{ goalFunding }, nowMs] = [app.data, Date.now()];
    await app.launchAt(nowMs + (index % 2 ? 1 : -1) * count ** 2 * HOUR_MS);
    expect((await app.launchAt(nowMs)).data.goalFunding).toEqual(goalFunding);
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom("addGoal", "purchaseGoal")
  ),
  index: fc.nat(9),
  count: fc.integer({ min: 1, max: 50 }),
  price: priceArbitrary,
});

function expectConsistentFunding(app, model) {
  const { goals, breakdown } = app.data.goalFunding;
  const { purchased, reached, open, unassigned, shortfall } = breakdown;
  const { saved } = app.summary;
  const openGoals = goals.filter(({ status }) => status === "open");
  const available = saved - model.spent - reached;

  expect(purchased + reached + open + unassigned - shortfall).toBe(saved);
  expect(breakdown).toEqual({
    purchased: model.spent,
    reached: sumBy(
      filterGoals(app, ({ status }) => status === "reached"),
      "target"
    ),
    open: Math.min(Math.max(0, available), sumBy(openGoals, "target")),
    unassigned: openGoals.length > 0 ? 0 : Math.max(0, available),
    shortfall: Math.max(0, -available),
  });
  expect(reached).toBeLessThanOrEqual(Math.max(0, getPeakSaved(app) - model.spent));
  expect(openGoals.filter(({ funded, target }, index) => (index === 0 ? funded >= target : funded > 0))).toEqual([]);
  expect(sumBy(buildLedger(app.summary), "total")).toBe(saved);
}

test("after any sequence of actions, the parts of Saved add up and no money is spent twice", async () => {
  const observedStates = new Set();
  const property = fc.asyncProperty(
    backupArbitrary,
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
    async (backup, steps) => {
      const app = await launchWithBackup(backup, PROPERTY_NOW);
      const model = { spent: 0 };
      for (const { name, ...values } of steps) {
        await STEPS[name](app, values, model);
        expectConsistentFunding(app, model);
        for (const [part, amount] of Object.entries(app.data.goalFunding.breakdown))
          if (amount > 0) observedStates.add(part);
        if (app.data.goals.some((goal) => goal.deletedAt)) observedStates.add("deletedPurchase");
      }
    }
  );
  await fc.assert(property, PROPERTY_OPTIONS);
  expect(observedStates).toEqual(
    new Set(["purchased", "reached", "open", "unassigned", "shortfall", "deletedPurchase"])
  );
});
