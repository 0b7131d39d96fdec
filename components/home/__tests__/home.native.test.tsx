import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import * as TextStyles from "@/components/ui/Text.styles";
import { MINUTE_MS, SECOND_MS } from "@/domain/calendar";
import { buildContemplateHistory, buildQuitHistory, buildReduceHistory } from "@/test/homeBuilders";
import { advanceTime, finishPreloading, pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup } from "@/test/TestApp";

async function changeAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}

beforeEach(() => AppState.addEventListener.mockClear());

test.each([
  ["quit", buildQuitHistory(), "3 d 7 h 1 min"],
  ["reduce", buildReduceHistory(12, [9, 9, 9, 1]), "5 h 51 min"],
  ["contemplate", buildContemplateHistory([9, 9, 9, 1]), "5 h 51 min"],
])("in %s mode, a clock tick renders only the text that it changes", async (_mode, backup, expectedTime) => {
  await renderApp(await launchWithBackup(backup));
  await finishPreloading();
  const useTextStyles = jest.spyOn(TextStyles, "useStyles");
  await advanceTime(MINUTE_MS - 2 * SECOND_MS);
  expect(useTextStyles).toHaveBeenCalledTimes(0);
  await advanceTime(2 * SECOND_MS);
  expect(screen.getByTestId("elapsed-time")).toHaveTextContent(expectedTime);
  expect(useTextStyles).toHaveBeenCalledTimes(1);
  useTextStyles.mockRestore();
});

test("an achievement waits while Home is covered, survives a write, and ends when the app goes to the background", async () => {
  const app = await renderApp(await launchWithBackup(buildReduceHistory(12, [9, 9, 9])), "/help");
  expect(app.data.dismissals).toEqual([]);
  await pressElement(screen.getByLabelText("Back"));
  await pressElement(screen.getByTestId("log-quick"));
  expect(screen.getByText("3 days in a row")).toBeOnTheScreen();
  await changeAppState("background");
  await changeAppState("active");
  expect(screen.queryByTestId("achievement")).toBeNull();
});

test("a failed one-tap log shows a message and no trigger chips, and a retry logs", async () => {
  const app = await renderApp(await launchWithBackup(buildContemplateHistory([])));
  app.services.databaseFile.shouldFail = (sql) => sql === "COMMIT";
  await pressElement(screen.getByTestId("log-quick"));
  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId("today-count")).toHaveTextContent("0");
  expect(screen.queryByTestId("log-quick-triggers")).toBeNull();

  app.services.databaseFile.shouldFail = () => false;
  await pressElement(screen.getByTestId("log-quick"));
  await pressElement(screen.getByText("Stress"));
  expect(screen.queryByText(/couldn't be saved/)).toBeNull();
  expect(app.data.undoableLog).toMatchObject({ quantity: 1, trigger: "stress" });
});
