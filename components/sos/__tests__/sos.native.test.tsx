import * as Haptics from "expo-haptics";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import * as TextModule from "@/components/ui/Text.styles";
import { advanceTime, finishPreloading, pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup } from "@/test/TestApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

async function renderSos(prepareServices = (_services) => undefined) {
  const app = await renderApp(await launchWithBackup());
  await finishPreloading();
  prepareServices(app.services);
  act(() => router.navigate("/sos"));
  await advanceTime();
  return app;
}

/** Advances by each duration in turn, and returns the number of haptic pulses played during each. */
async function countPulses(durationsMs) {
  const pulseCounts = [];
  for (const durationMs of durationsMs) {
    jest.clearAllMocks();
    await advanceTime(durationMs - 500);
    await advanceTime(500);
    pulseCounts.push(Haptics.impactAsync.mock.calls.length + Haptics.notificationAsync.mock.calls.length);
  }
  return pulseCounts;
}

test("one pulse means in and two mean out, and a hint says so", async () => {
  await renderSos();
  await advanceTime(700);
  expect(await countPulses([2000, 4000, 2000, 4000])).toEqual([2, 1, 2, 1]);
  expect(screen.getByText(/One pulse means in, two mean out/)).toBeOnTheScreen();
  await pressElement(screen.getByLabelText("Pause"));
  expect(await countPulses([6000])).toEqual([0]);
});

test("the cues at 3:00 and 5:00 follow the episode's clock, and a later timer has its own", async () => {
  await renderSos();
  await pressElement(screen.getByTestId("sos-tab-delay"));
  await advanceTime(60_000);
  await pressElement(screen.getByTestId("delay-start"));
  const durationsMs = [117, 5, 115, 5, 55, 5].map((seconds) => seconds * 1000);
  expect(await countPulses(durationsMs)).toEqual([0, 1, 0, 1, 0, 1]);
});

test("new guidance is announced only while SOS is in front", async () => {
  await renderSos();
  await pressElement(screen.getByTestId("sos-tab-delay"));
  await advanceTime(30_000);
  const { announceForAccessibility } = AccessibilityInfo;
  expect(screen.getByTestId("delay-guidance")).toHaveTextContent(announceForAccessibility.mock.lastCall[0]);

  await pressElement(screen.getByTestId("plan-open"));
  announceForAccessibility.mockClear();
  await advanceTime(30_000);
  expect(announceForAccessibility).not.toHaveBeenCalled();

  await pressElement(screen.getByLabelText("Back"));
  expect(announceForAccessibility).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId("delay-guidance")).toHaveTextContent(announceForAccessibility.mock.lastCall[0]);
});

test("a tick renders only the text that shows a time", async () => {
  await renderSos();
  await pressElement(screen.getByTestId("delay-start"));
  const useTextStyles = jest.spyOn(TextModule, "useStyles");
  await advanceTime(1000);
  expect(screen.getByTestId("delay-remaining")).toHaveTextContent("4:59");
  // The episode's clock, the countdown, and the countdown on the SOS button beneath.
  expect(useTextStyles).toHaveBeenCalledTimes(3);
  useTextStyles.mockRestore();
});

test("missing exact alarm access is offered beside the running timer", async () => {
  const exactAlarms = { hasAccess: async () => false, openSettings: jest.fn() };
  await renderSos(({ notifier }) => Object.assign(notifier, { exactAlarms }));
  await pressElement(screen.getByTestId("delay-start"));
  await pressElement(screen.getByText("Allow on-time alerts"));
  expect(exactAlarms.openSettings).toHaveBeenCalledTimes(1);
});

test("with storage full, SOS breathes, counts down, notifies and gives tips, and says that it did not save", async () => {
  const app = await renderSos(({ databaseFile }) => (databaseFile.shouldFail = (sql) => !sql.startsWith("SELECT")));
  await advanceTime(6100);
  expect(screen.getByText("1 breath")).toBeOnTheScreen();
  expect(screen.getByText(/This craving couldn't be saved/)).toBeOnTheScreen();

  await pressElement(screen.getByTestId("delay-start"));
  await advanceTime(60_000);
  expect(screen.getByTestId("delay-remaining")).toHaveTextContent("4:00");
  expect(app.services.notifier.scheduled).toHaveProperty("delayTimer");

  await pressElement(screen.getByTestId("sos-tab-tip"));
  const firstTip = screen.getByTestId("tip-text").props.children;
  await pressElement(screen.getByText("Another"));
  expect(screen.getByTestId("tip-text")).not.toHaveTextContent(firstTip);

  await pressElement(screen.getByText("It has passed"));
  await pressElement(screen.getByText("No"));
  expect(screen.getByText("You got through it")).toBeOnTheScreen();
  expect(screen.getByText(/This craving couldn't be saved/)).toBeOnTheScreen();
});

test("after the widget's + during SOS, Yes opens that entry, and saving it leaves one cigarette", async () => {
  const app = await renderSos();
  act(() => router.navigate(`/log?token=${app.data.device.widgetToken}`));
  await advanceTime(250);
  expect(screen).toHavePathname("/sos");
  await pressElement(screen.getByTestId("sos-close"));
  await pressElement(screen.getByText("Coffee"));
  await pressElement(screen.getByText("Yes"));
  await pressElement(screen.getByTestId("log-save"));
  const { cigaretteLogs, cravingEvents } = await act(() => app.exportJson());
  expect(cigaretteLogs).toMatchObject([{ quantity: 1, trigger: "coffee" }]);
  expect(cravingEvents).toMatchObject([{ smoked: true, logId: cigaretteLogs[0].id }]);
});

test("SOS closes without a question when its craving was deleted in the history above it", async () => {
  const app = await renderSos();
  await advanceTime(100);
  await pressElement(screen.getByTestId("cravings-open"));
  await pressElement(screen.getByTestId("craving-row"));
  await pressElement(screen.getByText("Delete craving"));
  await pressElement(screen.getByLabelText("Back"));
  expect(screen).toHavePathname("/");
  expect(screen.queryByText("Did you smoke?")).toBeNull();
  expect(app.services.databaseFile.dumpTables().cravingEvents).toEqual([]);
});
