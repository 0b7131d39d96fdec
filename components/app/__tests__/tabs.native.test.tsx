import { act, screen } from "expo-router/testing-library";
import { pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup } from "@/test/TestApp";

test("a write does not render an unselected tab, which is current once it is selected", async () => {
  const getSavedText = () => screen.getByTestId("goals-saved", { includeHiddenElements: true });
  const app = await renderApp(await launchWithBackup(), "/goals");
  await pressElement(screen.getByTestId("tab-home"));
  await act(() => app.logCigarette());
  expect(screen.getByTestId("money-saved")).toHaveTextContent("€25.08");
  expect(getSavedText()).toHaveTextContent("€25.50");

  await pressElement(screen.getByTestId("tab-goals"));
  expect(getSavedText()).toHaveTextContent("€25.08");
});
