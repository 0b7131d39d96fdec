import { buildGoals, buildLogs, buildPeriod, buildRevision, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import {
  answerDayQuestions,
  claimGoalNames,
  correctPackPrice,
  getGoal,
  getJanuaryInstant,
  launchWithGoals,
  listStatuses,
  logQuantity,
} from "@/test/goalSteps";
import { deleteGoal, moveGoal, saveGoal, setGoalPurchased, undoGoalChange } from "../goalActions";
import { undoLastLog } from "../logActions";
import { changeProfile } from "../profileActions";

const REDUCE_MODE = {
  trackingPeriods: [buildPeriod("reduce", "2027-01-01")],
  profileRevisions: [buildRevision({ dailyTarget: 10 })],
};

const setTarget = (app, name, target) => app.runAction(saveGoal, { name, target }, `goal-${name}`);
const listReachedDates = (app) => app.data.goalFunding.goals.map(({ reachedDate }) => reachedDate);

describe("the reached date", () => {
  test("is the first date on which Saved covered the goal, although the app was not opened then", async () => {
    const app = await launchWithGoals({ Book: 85 });
    await app.launchAt(getJanuaryInstant(10));
    await app.launchAt(getJanuaryInstant(12));
    expect(getGoal(app, "Book").reachedDate).toBe("2027-01-11");
  });

  test("is no earlier than the goal's creation or the last change to its target or position", async () => {
    const app = await launchWithGoals({ Lamp: 400, Bike: 400, Cake: 5 });
    await setTarget(app, "Lamp", "2");
    await (await app.launchAt(getJanuaryInstant(5))).runAction(moveGoal, "goal-Cake", -1);
    await (await app.launchAt(getJanuaryInstant(6))).runAction(deleteGoal, "goal-Bike");
    await app.runAction(saveGoal, { name: "Pen", target: "1" });
    await app.launchAt(getJanuaryInstant(7));
    expect(listReachedDates(app)).toEqual(["2027-01-04", "2027-01-05", "2027-01-06"]);
  });

  test("is unchanged by the purchase or deletion of another goal", async () => {
    const app = await launchWithGoals({ Cake: 8, Book: 8, Lamp: 8 }, 6);
    await app.runAction(setGoalPurchased, "goal-Lamp", true);
    expect(listReachedDates(app)).toEqual(["2027-01-02", "2027-01-03", "2027-01-04"]);
    await app.runAction(deleteGoal, "goal-Cake");
    await app.runAction(setGoalPurchased, "goal-Lamp", false);
    expect(listReachedDates(app)).toEqual(["2027-01-03", "2027-01-04"]);
  });
});

describe("a reached goal", () => {
  test("stays reached after a slip, a rename and a lower target, and reopens with a higher one", async () => {
    const app = await launchWithGoals({ Book: 25.5 });
    await logQuantity(app, 40);
    await app.launchAt(getJanuaryInstant(5));
    await app.runAction(saveGoal, { name: "Novel", target: "25" }, "goal-Book");
    expect(app.summary.saved).toBe(1700);
    expect(listStatuses(app)).toEqual(["Novel reached"]);
    await setTarget(app, "Book", "25,20");
    expect(getGoal(app, "Book")).toMatchObject({ status: "open", funded: 1700 });
  });

  test("whose target rises takes no money from another reached goal", async () => {
    const app = await launchWithGoals({ Cake: 5, Book: 20, Bike: 400 });
    await setTarget(app, "Cake", "50");
    expect(listStatuses(app)).toEqual(["Book reached", "Cake open", "Bike open"]);
  });

  test("stays reached when a correction leaves exactly its target, and reopens one cent below it", async () => {
    const app = await launchWithGoals({ Book: 18, Pen: 0.01 });
    await correctPackPrice(app, 6);
    expect(app.summary.saved).toBe(1800);
    expect(listStatuses(app)).toEqual(["Book reached", "Pen open"]);
  });

  test("stays reached when a user who is cutting down quits today", async () => {
    const app = await launchWithGoals({ Book: 25.5 }, 4, { ...REDUCE_MODE, cigaretteLogs: buildLogs("2027-01-04", 2) });
    const approach = { mode: "quit", startAt: THREE_DAYS_AFTER_QUIT, dailyTarget: null };
    await app.runAction(changeProfile, { type: "newPeriod", approach });
    expect(listStatuses(app)).toEqual(["Book reached"]);
  });

  test("leaves a shortfall that is made up before the next goal fills", async () => {
    const profileRevisions = [buildRevision({ baselinePerDay: 5, packPrice: 10 })];
    const app = await launchWithGoals({ Book: 17, Lamp: 30 }, 8, { profileRevisions });
    await logQuantity(app, 9);
    await app.launchAt(getJanuaryInstant(9));
    expect(app.summary.saved).toBe(1550);
    expect(app.data.goalFunding.breakdown).toEqual({
      purchased: 0,
      reached: 1700,
      open: 0,
      unassigned: 0,
      shortfall: 150,
    });
    await app.launchAt(getJanuaryInstant(10));
    expect(app.data.goalFunding.breakdown).toMatchObject({ reached: 1700, open: 100, shortfall: 0 });
  });
});

describe("money that a slip has removed", () => {
  test("does not fill a goal that is added later that day, until the slip is undone", async () => {
    const app = await launchWithGoals({});
    await logQuantity(app, 10);
    await app.runAction(saveGoal, { name: "Book", target: "25" });
    expect(getGoal(app, "Book")).toMatchObject({ status: "open", funded: 2125 });
    await app.runAction(undoLastLog);
    await logQuantity(app, 10);
    expect(listStatuses(app)).toEqual(["Book reached"]);
  });

  test("does not fill a goal that a deletion moves up", async () => {
    const app = await launchWithGoals({ Bike: 400, Book: 25 });
    await logQuantity(app, 40);
    await (await app.launchAt(getJanuaryInstant(5))).runAction(deleteGoal, "goal-Bike");
    expect(getGoal(app, "Book")).toMatchObject({ status: "open", funded: 1700 });
  });
});

describe("a purchased goal", () => {
  async function launchWithPurchase() {
    const app = await launchWithGoals({ Shoes: 59.5, Coat: 59.5 });
    await (await app.launchAt(getJanuaryInstant(9))).runAction(setGoalPurchased, "goal-Shoes", true);
    return app;
  }

  test("releases nothing when it is deleted, also after a relaunch and a restore", async () => {
    const app = await launchWithPurchase();
    await app.runAction(deleteGoal, "goal-Shoes");
    await app.launchAt(getJanuaryInstant(9));
    await app.restoreJson(await app.exportJson());
    expect(app.data.goalFunding.goals).toMatchObject([{ goal: { name: "Coat" }, status: "open", funded: 850 }]);
    expect(app.data.goalFunding.breakdown).toMatchObject({ purchased: 5950, open: 850 });
    expect(await claimGoalNames(app)).toEqual([]);
  });

  test("releases its money when the purchase is withdrawn before the deletion", async () => {
    const app = await launchWithPurchase();
    await app.runAction(setGoalPurchased, "goal-Shoes", false);
    await app.runAction(deleteGoal, "goal-Shoes");
    expect(listStatuses(app)).toEqual(["Coat reached"]);
  });

  test.each(["10", "100"])("takes a new name and icon, but not the target %s", async (target) => {
    const app = await launchWithPurchase();
    await app.runAction(saveGoal, { name: "Boots", target, icon: "gift" }, "goal-Shoes");
    expect(getGoal(app, "Boots")).toMatchObject({ target: 5950, goal: { icon: "gift" } });
    expect(getGoal(app, "Coat").funded).toBe(850);
  });

  test("keeps its money through a correction, whose reverse restores the order and the dates", async () => {
    const app = await launchWithGoals({ Cake: 5, Book: 8, Lamp: 12 });
    await app.runAction(setGoalPurchased, "goal-Lamp", true);
    const { goals } = app.data.goalFunding;
    await correctPackPrice(app, 6);
    expect(listStatuses(app)).toEqual(["Lamp purchased", "Cake reached", "Book open"]);
    expect(getGoal(app, "Book").funded).toBe(100);
    await correctPackPrice(app, 8.5);
    expect(app.data.goalFunding.goals).toEqual(goals);
  });

  test("must have been reached", async () => {
    const app = await launchWithGoals({ Bike: 400 });
    await expect(app.runAction(setGoalPurchased, "goal-Bike", true)).rejects.toMatchObject({ code: "goalNotReached" });
  });
});

describe("Undo", () => {
  test.each([
    ["a move that fills a goal", moveGoal, "goal-Bike", 1],
    ["a move of a reached goal", moveGoal, "goal-Cake", 1],
    ["a purchase", setGoalPurchased, "goal-Cake", true],
    ["the withdrawal of a purchase", setGoalPurchased, "goal-Pen", false],
    ["the deletion of an open goal", deleteGoal, "goal-Bike", null],
    ["the deletion of a reached goal", deleteGoal, "goal-Cake", null],
    ["the deletion of a purchased goal", deleteGoal, "goal-Pen", null],
  ])("reverts %s", async (_, action, goalId, argument) => {
    const app = await launchWithGoals({ Pen: 2, Cake: 8, Bike: 100, Book: 15 });
    await app.runAction(setGoalPurchased, "goal-Pen", true);
    await claimGoalNames(app);
    const { goalFunding } = app.data;
    const change = await app.runAction(action, goalId, argument);
    expect(app.data.goalFunding).not.toEqual(goalFunding);
    await app.runAction(undoGoalChange, change);
    expect((await app.launchAt()).data.goalFunding).toEqual(goalFunding);
  });

  test("is not the only way back: a reached goal can move down past the goal that is filling", async () => {
    const app = await launchWithGoals({ Bike: 100, Book: 25 });
    await app.runAction(moveGoal, "goal-Bike", 1);
    await app.runAction(moveGoal, "goal-Book", 1);
    expect(listStatuses(app)).toEqual(["Bike open", "Book open"]);
    expect(getGoal(app, "Bike").funded).toBe(2550);
  });
});

describe("the celebration", () => {
  test("is claimed once for goals that fill together", async () => {
    const app = await launchWithGoals({ Cake: 5, Book: 20, Bike: 400 });
    expect(await claimGoalNames(app)).toEqual(["Cake", "Book"]);
    expect(await claimGoalNames(await app.launchAt())).toEqual([]);
  });

  test("is repeated when a corrected target fills", async () => {
    const app = await launchWithGoals({ Book: 4 });
    await claimGoalNames(app);
    await setTarget(app, "Book", "40");
    expect(await claimGoalNames(app)).toEqual([]);
    expect(await claimGoalNames(await app.launchAt(getJanuaryInstant(6)))).toEqual(["Book"]);
  });

  test("and the purchase wait for the answer only for a goal that needs unconfirmed days", async () => {
    const app = await launchWithGoals({ Cake: 20, Coat: 100 });
    await app.launchAt(getJanuaryInstant(20));
    expect(getGoal(app, "Coat")).toMatchObject({ status: "reached", isUnconfirmed: true });
    expect(await claimGoalNames(app)).toEqual(["Cake"]);
    await expect(app.runAction(setGoalPurchased, "goal-Coat", true)).rejects.toMatchObject({ code: "goalNotReached" });
    await answerDayQuestions(app);
    expect(await claimGoalNames(app)).toEqual(["Coat"]);
  });

  test("does not happen when the answer reopens the goal", async () => {
    const app = await launchWithGoals({ Coat: 200 }, 31, REDUCE_MODE);
    expect(getGoal(app, "Coat")).toMatchObject({ status: "reached", isUnconfirmed: true });
    await answerDayQuestions(app, { type: "estimate", quantity: "10" });
    expect(getGoal(app, "Coat")).toMatchObject({ status: "open", funded: 12_750 });
    expect(await claimGoalNames(app)).toEqual([]);
  });
});

describe("a wrong clock", () => {
  test("a year ahead leaves no unfunded goal reached, and the real date is celebrated", async () => {
    const app = await launchWithGoals({ Cake: 20, Book: 30, Car: 3000 });
    await answerDayQuestions(await app.launchAt("2028-01-04T14:00:00.000Z"));
    expect(await claimGoalNames(app)).toEqual(["Cake", "Book", "Car"]);
    await app.launchAt();
    expect(listStatuses(app)).toEqual(["Cake reached", "Book open", "Car open"]);
    expect(await claimGoalNames(app)).toEqual([]);
    expect(await claimGoalNames(await app.launchAt(getJanuaryInstant(7)))).toEqual(["Book"]);
  });

  test.each(["2001-01-01T12:00:00.000Z", getJanuaryInstant(2), getJanuaryInstant(3), "2028-01-04T14:00:00.000Z"])(
    "at %s changes no goal, order or celebration",
    async (wrongInstant) => {
      const app = await launchWithGoals({ Cake: 5, Lamp: 10, Bike: 400, Book: 10 });
      await app.runAction(moveGoal, "goal-Book", -1);
      await claimGoalNames(app);
      await app.runAction(setGoalPurchased, "goal-Lamp", true);
      await logQuantity(app, 10);
      const { goalFunding } = app.data;
      expect(await claimGoalNames(await app.launchAt(wrongInstant))).toEqual([]);
      expect(await claimGoalNames(await app.launchAt())).toEqual([]);
      expect(app.data.goalFunding).toEqual(goalFunding);
    }
  );

  test("does not reopen an uncelebrated goal that was added just before a slip", async () => {
    const app = await launchWithGoals({});
    await app.runAction(saveGoal, { name: "Book", target: "25" });
    await logQuantity(app, 10);
    await app.launchAt(getJanuaryInstant(2));
    expect(listStatuses(await app.launchAt())).toEqual(["Book reached"]);
  });

  test("does not block a goal that was added under it", async () => {
    const app = await launchWithGoals({});
    await (await app.launchAt("2028-01-04T14:00:00.000Z")).runAction(saveGoal, { name: "Book", target: "30" });
    expect(listStatuses(await app.launchAt())).toEqual(["Book open"]);
    expect(listReachedDates(await app.launchAt(getJanuaryInstant(6)))).toEqual(["2027-01-05"]);
  });
});

test("goal 101 is refused, a deleted purchase does not count, and a goal beyond 100 years has no date", async () => {
  const app = await launchWithGoals({}, 4, { savingsGoals: buildGoals([1, ...Array(99).fill(1e12)]) });
  const addGoal = () => app.runAction(saveGoal, { name: "One more", target: "1" });
  await expect(addGoal()).rejects.toMatchObject({ code: "goalLimit" });
  await app.runAction(setGoalPurchased, "goal-0", true);
  await app.runAction(deleteGoal, "goal-0");
  await addGoal();
  expect(app.data.goalFunding.goals).toHaveLength(100);
  expect(app.data.goalFunding.activeGoal).toMatchObject({ percent: 0, estimate: null });
});
