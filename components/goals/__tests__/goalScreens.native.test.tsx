import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { saveGoal } from "@/store/goalActions";
import { launchWithGoals, listStatuses } from "@/test/goalSteps";
import { advanceTime, pressElement, renderApp } from "@/test/renderApp";

test("a celebration waits while a form is open, and its button records the purchase", async () => {
  const app = await renderApp(await launchWithGoals({}));
  act(() => router.navigate("/profile/habit"));
  await act(() => app.runAction(saveGoal, { name: "Cinema", target: "17" }));
  await advanceTime(2000);
  expect(screen.queryByTestId("celebration")).toBeNull();

  act(() => router.back());
  await advanceTime(2000);
  expect(screen.getByTestId("celebration")).toHaveTextContent(/Cinema.*2\s*smoke-free days\s*40\s*cigarettes/);
  await pressElement(screen.getByText("I bought it"));
  expect(listStatuses(app)).toEqual(["Cinema purchased"]);
  await pressElement(screen.getByTestId("celebration-close"));
  await advanceTime(2000);
  expect(screen.queryByTestId("celebration")).toBeNull();
});
