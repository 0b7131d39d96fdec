import { buildLedger } from "@/domain/ledger";
import { deleteGoal, moveGoal, setGoalPurchased } from "@/store/goalActions";
import { buildLogs, buildPeriod, buildRevision } from "@/test/builders";
import {
  answerDayQuestions,
  getGoal,
  getJanuaryInstant,
  launchWithCreditTime,
  launchWithGoals,
  logQuantity,
} from "@/test/goalSteps";
import { describeDeletionEffect, describeMove } from "../changeLabels";
import { describeEstimate, describeQuarter, describeSetback } from "../goalLabels";
import { describeEntry } from "../ledgerLabels";

/** Also asserts that the amounts shown sum to Saved. */
function listLedgerRows({ summary, data }) {
  const rows = buildLedger(summary)
    .flatMap(({ entries }) => entries)
    .map((entry) => ({ ...describeEntry(entry, data.goalFunding.allocations, summary), amount: entry.amount }));
  expect(rows.reduce((sum, { hasAmount, amount }) => sum + (hasAmount ? amount : 0), 0)).toBe(summary.saved);
  return rows.map(({ title, hasAmount, amount, details }) =>
    [title, ...(hasAmount ? [amount] : []), ...details].join(" | ")
  );
}

test.each([
  ["Bike", 1, "€20.00 moved from Bike to Book, which is now reached."],
  ["Cake", 1, "€5.00 moved from Cake to Bike."],
  ["Lamp", -1, "Lamp now comes before Book. No money moved."],
  ["Lamp", 1, null],
])("moving %s by %d says: %s", async (name, direction, expected) => {
  const app = await launchWithGoals({ Cake: 5, Bike: 100, Book: 20, Lamp: 30 });
  expect(describeMove(await app.runAction(moveGoal, `goal-${name}`, direction))).toBe(expected);
});

test.each([
  [{ Cake: 20, Bike: 100 }, null, "€20.00 moves on to Bike."],
  [{ Cake: 20, Pen: 8, Bike: 100 }, null, "€20.00 moves on to your other goals, starting with Pen."],
  [{ Cake: 20 }, null, "€20.00 stays in your savings, not yet assigned."],
  [{ Bike: 100, Cake: 20 }, null, "It holds no money, so your savings don't change."],
  [{ Book: 20, Cake: 5 }, (app) => logQuantity(app, 20), "You have €5.00 less to make up."],
  [
    { Cake: 20, Bike: 100 },
    (app) => app.runAction(setGoalPurchased, "goal-Cake", true),
    "Its €20.00 stays spent, so your other goals don't change.",
  ],
])("deleting Cake from %j says where its money goes", async (targets, prepareApp, expected) => {
  const app = await launchWithGoals(targets);
  await prepareApp?.(app);
  const deleted = getGoal(app, "Cake");
  expect(describeDeletionEffect(await app.runAction(deleteGoal, "goal-Cake"), deleted)).toBe(expected);
});

test.each([
  [24, null],
  [25, "A quarter of the way"],
  [49, "Over a quarter of the way"],
  [50, "Halfway there"],
  [99, "Over three quarters of the way"],
])("%d percent is acknowledged with: %s", (percent, expected) => {
  expect(describeQuarter(percent)).toBe(expected);
});

describe("after a slip", () => {
  test.each([
    [1, "2027-01-04", "Your slip cost this goal €0.42. Its date hasn't moved."],
    [20, "2027-01-04", "Your slip moved this goal by 1 day. €17.00 is still there."],
    [20, "2027-01-03", "Your slip moved this goal by 1 day. €17.00 is still there."],
    [200, "2027-01-04", "Your slip moved this goal by 10 days."],
    [20, "2027-01-02", null],
  ])("of %d on %s, the active goal says: %s", async (quantity, date, expected) => {
    const app = await launchWithGoals({ Headphones: 130 });
    await logQuantity(app, quantity, date);
    expect(describeSetback(app.data)).toBe(expected);
  });

  test("in reduce mode, only the cigarettes above the target count", async () => {
    const app = await launchWithGoals({ Book: 42.5 }, 1, {
      trackingPeriods: [buildPeriod("reduce", "2027-01-01")],
      profileRevisions: [buildRevision({ dailyTarget: 10 })],
    });
    await logQuantity(app, 10);
    expect(describeSetback(app.data)).toBeNull();
    await logQuantity(app, 10);
    expect(describeSetback(app.data)).toBe("Your slip moved this goal by 1 day.");
  });
});

test("an estimate later today names the time", async () => {
  const { goalFunding } = (await launchWithCreditTime({ Book: 25 }, "21:30")).data;
  expect(describeEstimate(goalFunding, goalFunding.activeGoal)).toMatch(/^Fills today at (21|9):30/);
});

describe("Daily savings", () => {
  test("takes nothing from a reached goal, and names the shortfall instead", async () => {
    const profileRevisions = [buildRevision({ baselinePerDay: 5, packPrice: 10 })];
    const app = await launchWithGoals({ Book: 17, Lamp: 30 }, 8, { profileRevisions });
    await logQuantity(app, 9);
    expect(listLedgerRows(await app.launchAt(getJanuaryInstant(10))).slice(1, 4)).toEqual([
      "Smoke-free | 250 | €1.50 made up | to Lamp",
      "9 cigarettes | -200 | from Lamp | €1.50 to make up",
      "Smoke-free | 250 | to Book, Lamp",
    ]);
  });

  test("labels the quit day and the credits that are pending", async () => {
    const app = await launchWithCreditTime({}, "21:30", { cigaretteLogs: buildLogs("2027-01-01", 4) });
    expect(listLedgerRows(app).slice(0, 4)).toEqual([
      expect.stringMatching(/^Today so far: 0 cigarettes \| \+€8.50 tomorrow at (21|9):30/),
      expect.stringMatching(/^Smoke-free \| \+€8.50 at (21|9):30/),
      "Smoke-free | 850 | not assigned",
      "Quit day | 850 | 4 cigarettes before your quit time | not assigned",
    ]);
  });

  test("labels unconfirmed days, and untracked days once the user reports a relapse", async () => {
    const app = await (await launchWithGoals({ Bike: 400 })).launchAt(getJanuaryInstant(14));
    expect(listLedgerRows(app)[1]).toBe("Unconfirmed | 850 | to Bike");
    await answerDayQuestions(app, { type: "relapse", relapseDate: "2027-01-13" });
    expect(listLedgerRows(app).slice(1, 3)).toEqual(["Not tracked | nothing added", "Smoke-free | 850 | to Bike"]);
  });

  test("has rows for a period's floor and a new attempt", async () => {
    const app = await launchWithGoals({}, 4, {
      trackingPeriods: [buildPeriod("quit", "2027-01-01", "2027-01-02"), buildPeriod("quit", "2027-01-03")],
      cigaretteLogs: buildLogs("2027-01-01", 30),
    });
    expect(listLedgerRows(app)).toEqual([
      "Today so far: 0 cigarettes | +€8.50 at midnight",
      "Smoke-free | 850 | not assigned",
      expect.stringMatching(/^New attempt/),
      "Savings never go below zero | 425",
      "30 cigarettes | -425",
      expect.stringMatching(/^You quit/),
    ]);
  });
});
