import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import * as Haptics from "expo-haptics";
import { Platform } from "react-native";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import * as TextModule from "@/components/ui/Text.styles";
import { THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import fullBackup from "@/test/fixtures/backup-v1.json";
import { flushTasks, launchWithBackup, setNow, TestApp } from "@/test/TestApp";
import { AppProviders } from "../AppProviders";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

// The bottom sheet needs these two, which Reanimated's published mock does not implement.
Object.assign(jest.requireMock("react-native-reanimated"), {
  makeMutable: (value) => ({ value, get: () => value, set() {}, modify() {} }),
  useReducedMotion: () => false,
});

async function advanceTime(durationMs = 0) {
  await act(flushTasks);
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
    await flushTasks();
  });
}

async function renderApp(app, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <AppProviders context={app.context}>{children}</AppProviders>,
  });
  setNow(THREE_DAYS_AFTER_QUIT);
  await advanceTime(20);
  return app;
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(250);
}

beforeEach(() => void jest.spyOn(console, "error"));
afterEach(() => {
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  expect(errors).toEqual([]);
});

test.each([
  ["/", "Mark smoke-free day"],
  ["/goals", "Filling now"],
  ["/stats", "Top triggers"],
  ["/recovery", "Pulse starts to settle"],
  ["/settings", "Reminder time"],
  ["/log", "What set it off?"],
  ["/log?id=log-2", "Delete this cigarette"],
  ["/smokefree", "Smoke-free today?"],
  ["/sos", "Breathe in"],
  ["/cravings", "Your record starts here"],
  ["/plan", "If-then plans"],
  ["/day/2027-01-03", /After meal/],
  ["/shield/2027-01-03", "I took my walk"],
  ["/goal/goal-3", /Staying smoke-free/],
  ["/goal-form", "New goal"],
  ["/savings", "January 2027"],
  ["/profile/mode", "This is your current approach."],
  ["/profile/quit-date", "Correct my date"],
  ["/profile/target", /Starts today/],
  ["/profile/habit", "Correct a mistake"],
  ["/profile/currency", "EUR · Euro"],
  ["/help", "Warning signs"],
  ["/support", /Small tip/],
  ["/unknown", "Nothing here"],
])("%s renders", async (url, text) => {
  await renderApp(await launchWithBackup(fullBackup), url);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("onboarding takes its quit date from the platform's picker", async () => {
  await renderApp(await new TestApp().launchAt(), "/sos");
  await pressElement(screen.getByText("Stopping completely"));
  fireEvent.changeText(screen.getByLabelText("Cigarettes per day"), "20");
  fireEvent.changeText(screen.getByLabelText("Pack price"), "8,50");
  let pickerProps;
  if (Platform.OS === "ios") {
    pickerProps = screen.UNSAFE_getAllByType(DateTimePicker)[0].props;
  } else {
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation((props) => (pickerProps = props));
    fireEvent.press(screen.getByLabelText(/^Quit date: date/));
  }
  await act(async () => pickerProps.onValueChange({}, new Date("2027-01-01T12:00:00Z")));
  await pressElement(screen.getByText("Save"));
  expect(screen.getByTestId("streak-days")).toHaveTextContent("3");
});

test("a failed write shows a message and keeps the typed note, and a retry saves it", async () => {
  const app = await renderApp(await launchWithBackup(), "/log");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "At the bus stop");
  app.services.databaseFile.shouldFail = (sql) => sql === "COMMIT";
  await pressElement(screen.getByTestId("log-save"));
  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId("today-count", { includeHiddenElements: true })).toHaveTextContent("0");

  app.services.databaseFile.shouldFail = () => false;
  await pressElement(screen.getByTestId("log-save"));
  expect(screen).toHavePathname("/");
  expect(app.data.undoableLog.note).toBe("At the bus stop");
});

test("a timer tick renders only the timer's own text", async () => {
  await renderApp(await launchWithBackup(), "/sos");
  await pressElement(screen.getByTestId("delay-start"));
  const useTextStyles = jest.spyOn(TextModule, "useStyles");
  await advanceTime(1000);
  expect(screen.getByTestId("delay-remaining")).toHaveTextContent("4:59");
  // The countdown, and the countdown on the SOS button beneath.
  expect(useTextStyles).toHaveBeenCalledTimes(2);
  useTextStyles.mockRestore();
});

test("haptic cues mark 3:00 and 5:00", async () => {
  await renderApp(await launchWithBackup(), "/sos");
  await pressElement(screen.getByTestId("delay-start"));
  const cueCounts = [];
  for (const seconds of [179, 1, 119, 1]) {
    jest.clearAllMocks();
    await advanceTime(seconds * 1000);
    cueCounts.push(Haptics.impactAsync.mock.calls.length + Haptics.notificationAsync.mock.calls.length);
  }
  expect(cueCounts).toEqual([0, 1, 0, 1]);
});

test("missing exact alarm access is offered beside the running timer", async () => {
  const app = await renderApp(await launchWithBackup(), "/sos");
  app.services.notifier.exactAlarms = { hasAccess: async () => false, openSettings: jest.fn() };
  await pressElement(screen.getByTestId("delay-start"));
  await pressElement(screen.getByText("Allow on-time alerts"));
  expect(app.services.notifier.exactAlarms.openSettings).toHaveBeenCalledTimes(1);
});

test("a tapped notification opens SOS, and going back asks the follow-up question", async () => {
  const app = await renderApp(await launchWithBackup());
  act(() => app.services.notifier.tapNotification("delayTimer"));
  await advanceTime();
  expect(screen).toHavePathname("/sos");
  act(() => router.back());
  await advanceTime();
  expect(screen.getByText("Did you smoke?")).toBeOnTheScreen();
});

test.each([
  ["delayTimer", "/sos"],
  ["goalDate", "/goals"],
])("a %s notification that launches the app opens %s", async (id, pathname) => {
  const app = await launchWithBackup();
  app.services.notifier.launchTapId = id;
  await renderApp(app);
  expect(screen).toHavePathname(pathname);
});

test("the error boundary offers export and retry", async () => {
  const app = await renderApp(await launchWithBackup());
  const { data } = app;
  console.error.mockImplementation(() => undefined);
  act(() => app.context.store.setState({ data: { ...data, milestoneChecks: null } }));
  await pressElement(screen.getByTestId("backup-export"));
  expect(JSON.parse(app.services.backupFiles.shareFile.mock.lastCall[1]).profile).toEqual(data.profile);

  act(() => app.context.store.setState({ data }));
  console.error.mockClear();
  await pressElement(screen.getByText("Try again"));
  expect(screen.getByTestId("streak-days")).toHaveTextContent("3");
});
