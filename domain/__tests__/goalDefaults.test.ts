import { getGoalIcon } from "../goalIcons";
import { listGoalSuggestions } from "../goalSuggestions";

test.each([
  ["Headphones", "headphones"],
  ["Weekend away", "plane"],
  ["Gaming laptop", "laptop"],
  ["Tickets for the game", "ticket"],
  ["Saving for a bike", "bike"],
  ["Go to the cinema", "ticket"],
  ["Cinema night", "ticket"],
  ["Pizza night", "utensils"],
  ["A day out", "ticket"],
  ["E-BIKE!", "bike"],
  ["Carpet", "piggyBank"],
  ["自転車", "piggyBank"],
])("the name %s selects the icon %s", (name, expected) => {
  expect(getGoalIcon({ name, icon: null })).toBe(expected);
});

test("a stored icon overrides the name, unless it is unknown", () => {
  expect(getGoalIcon({ name: "Bike", icon: "gift" })).toBe("gift");
  expect(getGoalIcon({ name: "Bike", icon: "constructor" })).toBe("bike");
});

test.each([
  [20, 8.5, [60, 250, 3000]],
  [15, 580, [3000, 15_000, 150_000]],
  [1, 0.875, [1, 1, 15]],
  [0, 8.5, []],
])("%d a day at %d a pack gives the suggested targets %j", (baselinePerDay, packPrice, expected) => {
  expect(listGoalSuggestions({ baselinePerDay, packPrice, perPack: 20 }).map(({ target }) => target)).toEqual(expected);
});
