import { act, fireEvent, screen } from "expo-router/testing-library";
import { MINUTE_MS } from "@/domain/calendar";
import { advanceFrame, pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup, setNow } from "@/test/TestApp";

async function readStoredCravings(app) {
  return (await act(() => app.exportJson())).cravingEvents;
}

test("SOS is complete in its first frame, and stores the craving after it", async () => {
  const app = await renderApp(await launchWithBackup());
  const openedAt = new Date().toISOString();
  fireEvent.press(screen.getByTestId("sos-open"));
  expect(screen.getByTestId("craving-phase")).toHaveTextContent("Rising");
  expect(screen.getByTestId("delay-guidance")).toHaveTextContent(/You noticed the urge/);
  expect(screen.getByLabelText("Pause")).toBeOnTheScreen();
  expect(await readStoredCravings(app)).toEqual([]);

  await advanceFrame();
  expect(await readStoredCravings(app)).toMatchObject([{ at: openedAt, smoked: null }]);
});

test("a craving whose SOS closes before its first frame is asked about and stored once", async () => {
  const app = await renderApp(await launchWithBackup());
  fireEvent.press(screen.getByTestId("sos-open"));
  await pressElement(screen.getByTestId("sos-close"));
  expect(screen.getByText("Did you smoke?")).toBeOnTheScreen();
  expect(await readStoredCravings(app)).toMatchObject([{ smoked: null }]);
});

test("the episode does not expire while SOS waits for its first frame", async () => {
  const app = await renderApp(await launchWithBackup());
  fireEvent.press(screen.getByTestId("sos-open"));
  setNow(Date.now() + 11 * MINUTE_MS);
  await advanceFrame();
  expect(screen.getByTestId("craving-elapsed")).toHaveTextContent("11:00");
  expect(screen.queryByText("Did you smoke?")).toBeNull();
  expect(await readStoredCravings(app)).toHaveLength(1);
});
