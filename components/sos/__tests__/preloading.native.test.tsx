import { impactAsync } from "expo-haptics";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import * as CravingCurveModule from "@/components/sos/CravingCurve";
import { addResistedCraving } from "@/store/cravingActions";
import { buildBackup, buildCraving } from "@/test/builders";
import { advanceFrame, advanceTime, finishPreloading, pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup } from "@/test/TestApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}));

function buildBackupWithCravings(count) {
  const cravingEvents = Array.from({ length: count }, (_, index) => buildCraving(`2027-01-02T1${index}:00:00.000Z`));
  return buildBackup({ cravingEvents });
}

async function renderPreloadedApp() {
  const app = await renderApp(await launchWithBackup(buildBackupWithCravings(4)));
  await finishPreloading();
  return app;
}

test("preloading renders SOS without showing, announcing, vibrating or recording anything", async () => {
  const app = await renderApp(await launchWithBackup());
  const renderCurve = jest.spyOn(CravingCurveModule, "CravingCurve");
  AccessibilityInfo.announceForAccessibility.mockClear();
  for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
    await advanceFrame();
    expect(screen.queryByTestId("craving-phase", { includeHiddenElements: true })).toBeNull();
  }
  expect(renderCurve).toHaveBeenCalled();
  renderCurve.mockRestore();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(impactAsync).not.toHaveBeenCalled();
  expect(app.services.logger.entries).toEqual([]);
  expect(screen.queryByText("Did you smoke?")).toBeNull();
  expect((await act(() => app.exportJson())).cravingEvents).toEqual([]);
});

test("preloading leaves a sheet that a link opened at launch, with its parameters and its input", async () => {
  await renderApp(await launchWithBackup(), "/log?trigger=stress");
  fireEvent.changeText(screen.getByTestId("log-quantity"), "3");
  await finishPreloading();
  expect(screen).toHavePathnameWithParams("/log?trigger=stress");
  expect(screen.getByTestId("log-quantity")).toHaveDisplayValue("3");
});

test("a touch suspends preloading, which then resumes", async () => {
  await renderApp(await launchWithBackup());
  const renderCurve = jest.spyOn(CravingCurveModule, "CravingCurve");
  fireEvent(screen.getByTestId("sos-open"), "startShouldSetResponderCapture");
  for (let frameIndex = 0; frameIndex < 10; frameIndex++) await advanceTime(50);
  expect(renderCurve).not.toHaveBeenCalled();
  await finishPreloading();
  expect(renderCurve).toHaveBeenCalled();
  renderCurve.mockRestore();
});

test("an error while preloading is logged, and Home stays", async () => {
  const app = await renderApp(await launchWithBackup());
  const error = new TypeError("injected render error");
  const renderCurve = jest.spyOn(CravingCurveModule, "CravingCurve").mockImplementation(() => {
    throw error;
  });
  console.error.mockImplementation(() => undefined);
  await finishPreloading();
  renderCurve.mockRestore();
  // React also reports a caught error to the console.
  console.error.mockClear();
  expect(app.services.logger.entries).toEqual([{ operation: "preload", error }]);
  expect(screen.getByTestId("streak-days")).toHaveTextContent("3");
});

test("SOS and the history have their figures in the first render, and the history counts the open craving", async () => {
  await renderPreloadedApp();
  fireEvent.press(screen.getByTestId("sos-open"));
  expect(screen.getByText("You got through 4 of your last 4")).toBeOnTheScreen();
  await advanceFrame();
  await advanceTime();
  fireEvent.press(screen.getByTestId("cravings-open"));
  expect(screen.getByTestId("craving-overall")).toHaveTextContent("4 of 4");
  expect(screen.getAllByTestId("craving-row")).toHaveLength(5);
  await advanceTime();
});

test.each([
  ["a craving is added", (app) => app.runAction(addResistedCraving), "5 of 5"],
  ["another backup is restored", (app) => app.restoreJson(buildBackupWithCravings(2)), "2 of 2"],
])("after %s, the history never shows the preloaded figures", async (_change, changeCravings, expectedText) => {
  const app = await renderPreloadedApp();
  await act(() => changeCravings(app));
  act(() => router.navigate("/cravings"));
  expect(screen.queryByText("4 of 4")).toBeNull();
  await advanceTime();
  expect(screen.getByTestId("craving-overall")).toHaveTextContent(expectedText);
});

test("from Stats, the history has a new craving's figures in its first render", async () => {
  const app = await renderPreloadedApp();
  await act(() => app.runAction(addResistedCraving));
  await pressElement(screen.getByTestId("tab-stats"));
  await advanceTime();
  fireEvent.press(screen.getByTestId("cravings-open"));
  expect(screen.getByTestId("craving-overall")).toHaveTextContent("5 of 5");
  await advanceTime();
});

test("opening SOS, covering it and returning to it render its content once", async () => {
  await renderPreloadedApp();
  const renderCurve = jest.spyOn(CravingCurveModule, "CravingCurve");
  await pressElement(screen.getByTestId("sos-open"));
  await pressElement(screen.getByTestId("cravings-open"));
  await pressElement(screen.getByLabelText("Back"));
  expect(screen.getByTestId("craving-phase")).toHaveTextContent("Rising");
  expect(renderCurve).toHaveBeenCalledTimes(1);
  renderCurve.mockRestore();
});
