/** Renders the whole app under a phone preset. A test that imports this fails if it logs a console error. */
import { act, fireEvent, renderRouter } from "expo-router/testing-library";
import { AppProviders } from "@/components/app/AppProviders";
import { TapGuard } from "@/components/ui/press/TapGuard";
import { THREE_DAYS_AFTER_QUIT } from "./builders";
import { flushTasks, setNow } from "./TestApp";

// The bottom sheet needs these two, which Reanimated's published mock does not implement.
Object.assign(jest.requireMock("react-native-reanimated"), {
  makeMutable: (value) => ({ value, get: () => value, set() {}, modify() {} }),
  useReducedMotion: () => false,
});

export async function advanceTime(durationMs = 0) {
  await act(flushTasks);
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
    await flushTasks();
  });
}

export function advanceFrame() {
  return advanceTime(20);
}

export async function renderApp(app, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders context={app.context}>
        <TapGuard>{children}</TapGuard>
      </AppProviders>
    ),
  });
  setNow(THREE_DAYS_AFTER_QUIT);
  await advanceFrame();
  return app;
}

/** Takes one second. Each step of `Preloader` starts a frame after the previous one has rendered. */
export async function finishPreloading() {
  for (let stepIndex = 0; stepIndex < 8; stepIndex++) await advanceTime(125);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(250);
}

beforeEach(() => void jest.spyOn(console, "error"));
afterEach(() => {
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  expect(errors).toEqual([]);
});
