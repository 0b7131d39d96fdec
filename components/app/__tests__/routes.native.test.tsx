import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import fullBackup from "@/test/fixtures/backup-v1.json";
import { pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup, TestApp } from "@/test/TestApp";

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
  ["/cravings", "I got through one"],
  ["/craving-form?id=craving-1", "Delete craving"],
  ["/plan", "If-then plans"],
  ["/day/2027-01-03", /After meal/],
  ["/shield/2027-01-03", "I took my walk"],
  ["/reflection/2027-01-03", "Your reflection"],
  ["/misdated", "Check your dates"],
  ["/goal/goal-3", /Staying smoke-free/],
  ["/goal-form", "New goal"],
  ["/savings", "January 2027"],
  ["/profile/mode", "This is your current approach."],
  ["/profile/quit-date", "Correct my date"],
  ["/profile/target", /Starts today/],
  ["/profile/habit", "Correct a mistake"],
  ["/profile/price/2027-01-01", "Correct this price"],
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
