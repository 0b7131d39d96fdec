import { MILESTONES, TIPS } from "@/content";
import { sos } from "@/i18n/en";
import { getBreathProgress } from "../breathing";
import { getCurvePosition, getDelayProgress } from "../cravingTimer";
import { drawTip } from "../tips";

test.each([
  [300, 1, "rising", 0],
  [121, 1, "rising", 5],
  [120, 1, "peak", 6],
  [1, 1, "peak", 9],
  [0, 1, "easing", 9],
  [300, 2, "easing", 0],
  [100, 3, "easing", 6],
])("%i s left in round %i is %s, at guidance step %i", (remainingSeconds, round, phase, guidanceIndex) => {
  expect(getDelayProgress(remainingSeconds, round)).toMatchObject({ phase, guidanceIndex });
});

test("every guidance step has its own text in both kinds of round", () => {
  expect(sos.delay.firstRoundGuidance).toHaveLength(10);
  expect(new Set([...sos.delay.firstRoundGuidance, ...sos.delay.furtherRoundGuidance]).size).toBe(20);
});

test("the marker keeps advancing and stays on the curve", () => {
  const positions = [0, 180, 300, 301, 600, 6000].map(getCurvePosition);
  expect(positions.every((position, index) => position < (positions[index + 1] ?? 1))).toBe(true);
});

test("a breath is 2 s in and 4 s out", () => {
  const steps = [0, 1, 2, 5, 6].map((seconds) => Object.values(getBreathProgress(seconds)).join(" "));
  expect(steps).toEqual(["inhale 2 0", "inhale 1 0", "exhale 4 0", "exhale 1 0", "inhale 2 1"]);
});

test.each([0, 0.5, 0.999])(
  "with random value %d, the trigger's tips come first and none repeats within 40",
  (random) => {
    const draws = [drawTip([], "stress", random)];
    while (draws.length < 41) draws.push(drawTip(draws.at(-1).shownIds, "stress", random));
    expect(draws.slice(0, 6).map(({ tip }) => tip.trigger)).toEqual(Array(6).fill("stress"));
    expect(new Set(draws.slice(0, 40).map(({ tip }) => tip.id)).size).toBe(40);
    expect(draws[40].tip).not.toBe(draws[39].tip);
    expect(draws[40].shownIds).toHaveLength(1);
  }
);

test("there are 40 tips of at most two sentences, and 21 milestones in order", () => {
  expect(TIPS).toHaveLength(40);
  expect(TIPS.filter(({ text }) => text.split(/[.?!]"? (?=["A-Z])/).length > 2)).toEqual([]);
  const offsets = MILESTONES.map((milestone) => milestone.offsetMinutes);
  expect(offsets).toEqual([...new Set(offsets)].sort((first, second) => first - second));
  expect([offsets.length, offsets[0], offsets[20]]).toEqual([21, 20, 5_256_000]);
});
