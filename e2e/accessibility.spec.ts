import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";
import { SCREEN_SCENARIOS } from "./scenarios";

const MIN_TARGET_SIZE = 44;
const AXE_OPTIONS = { rules: { "label-content-name-mismatch": { enabled: true } } };

const DISPLAYS = [
  { width: 390, height: 844, colorScheme: "light", textPercent: 100 },
  { width: 390, height: 844, colorScheme: "dark", textPercent: 100 },
  { width: 1280, height: 800, colorScheme: "light", textPercent: 100 },
  { width: 320, height: 568, colorScheme: "dark", textPercent: 100 },
  { width: 320, height: 640, colorScheme: "light", textPercent: 200 },
];

/** Runs in the page. Lists controls below `minSize`, and text that is clipped or leaves the window sideways. */
function findLayoutFaults(minSize) {
  const faults = [];
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  for (const control of listVisible(
    "button, input, textarea, [role=radio], [role=tab], [role=switch], [role=checkbox]"
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minSize)
      faults.push(`${width}×${height} target: ${control.ariaLabel ?? control.textContent}`);
  }
  for (const text of listVisible("div[dir=auto], h1, h2")) {
    const { left, right } = text.getBoundingClientRect();
    const isClipped = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
    if (isClipped || left < 0 || right > window.innerWidth) faults.push(`hidden text: ${text.textContent}`);
  }
  return faults;
}

for (const { width, height, colorScheme, textPercent } of DISPLAYS) {
  test.describe(`${width} px, ${colorScheme}, ${textPercent}% text`, () => {
    test.use({ viewport: { width, height }, colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(`${scenarioName} screens have no axe violation, small target or hidden text`, async ({ app, page }) => {
        test.slow();
        await app.setTextSize(textPercent);
        await runScenario(app, async (screenName) => {
          await page.evaluate(
            () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
          );
          const { violations } = await new AxeBuilder({ page }).options(AXE_OPTIONS).setLegacyMode().analyze();
          const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
          await page.screenshot({
            path: `test-results/screens/${width}-${colorScheme}-${textPercent}/${screenName}.png`,
          });
          expect.soft([...faults, ...(await page.evaluate(findLayoutFaults, MIN_TARGET_SIZE))], screenName).toEqual([]);
        });
      });
    }
  });
}
