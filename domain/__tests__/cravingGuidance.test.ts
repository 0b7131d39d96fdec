import { MILESTONES, TIPS } from "@/content";
import { plan, sos } from "@/i18n/en";
import { TRIGGERS } from "@/types/model";
import { getBreathProgress } from "../breathing";
import { createEpisode, setDetails, startTimer } from "../cravingEpisode";
import { getCompletedMinutes, getCravingPhase, getCurvePosition, getGuidanceStep } from "../cravingGuidance";
import { drawTip, getTipText } from "../tips";

/** Builds an episode that began at 0 s, with a round started at each of `timerStartSeconds`. */
function buildEpisode(timerStartSeconds = [], isWalking = false) {
  return timerStartSeconds.reduce(
    (episode, seconds) => startTimer(episode, isWalking, seconds * 1000),
    createEpisode("id", 1, 0)
  );
}

function describeStep(episode, seconds) {
  return Object.values(getGuidanceStep(episode, seconds * 1000)).join(" ");
}

test("the phase follows the episode's clock", () => {
  expect([0, 179, 180, 299, 300].map(getCravingPhase)).toEqual(["rising", "rising", "peak", "peak", "easing"]);
});

test.each([
  [[], 0, "script observing 0"],
  [[], 180, "script observing 6"],
  [[], 299, "script observing 9"],
  [[], 300, "check"],
  [[120], 180, "script observing 6"],
  [[120], 300, "script further 0"],
  [[120], 419, "script further 3"],
  [[120], 420, "check"],
  [[0, 400], 400, "script further 0"],
  [[0, 400], 699, "script further 9"],
])("with rounds started at %j s, the step at %i s is %s", (timerStartSeconds, seconds, expectedStep) => {
  expect(describeStep(buildEpisode(timerStartSeconds), seconds)).toBe(expectedStep);
});

test("a walk has its own script, and a third round counts ten minutes", () => {
  const episode = buildEpisode([0, 310, 625], true);
  expect(describeStep(episode, 685)).toBe("script walk 2");
  expect(getCompletedMinutes(episode, 625_000)).toBe(10);
});

test("four first-round scripts take turns", () => {
  const scripts = [1, 2, 3, 4, 5].map((number) => getGuidanceStep(createEpisode("id", number, 0), 0).script);
  expect(new Set(scripts).size).toBe(4);
  expect(scripts[4]).toBe(scripts[0]);
});

test("a chosen trigger's line shows at once, for at least one whole step", () => {
  const episode = setDetails(buildEpisode(), { trigger: "coffee" }, 58_000);
  const steps = [58, 89, 90].map((seconds) => describeStep(episode, seconds));
  expect(steps).toEqual(["trigger coffee", "trigger coffee", "script observing 3"]);
});

test("no line of guidance is repeated or exceeds 80 characters", () => {
  const lines = [...Object.values(sos.guidance.scripts), sos.guidance.triggers].flatMap(Object.values);
  expect(new Set(lines).size).toBe(lines.length);
  expect(lines.filter((line) => line.length > 80)).toEqual([]);
});

test.each(TRIGGERS)("%s has three suggested coping plans", (trigger) => {
  expect(new Set(plan.suggestions[trigger]).size).toBe(3);
});

test("no tip addresses a user who is cutting down as having quit", () => {
  const texts = TIPS.map((tip) => getTipText(tip, "reduce"));
  expect(texts.filter((text) => /slip|I'm not smoking|I'm someone who doesn't|once you stop/i.test(text))).toEqual([]);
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
