import { act, render, screen } from "@testing-library/react-native";
import { DurationMs } from "@/constants/layout";
import { ReducedMotionContext } from "@/hooks/useReducedMotion";
import { LinearProgress } from "../Progress";

function getFillPercent() {
  return parseFloat(screen.toJSON().children[0].props.style.width);
}

test.each([
  ["animates to a new value", false],
  ["jumps to a new value under reduced motion", true],
])("a progress bar starts at its value and %s", (_title, isMotionReduced) => {
  jest.useFakeTimers();
  const wrapper = ({ children }) => <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
  render(<LinearProgress percent={20} label="Goal" />, { wrapper });
  expect(getFillPercent()).toBe(20);

  screen.rerender(<LinearProgress percent={60} label="Goal" />);
  act(() => jest.advanceTimersByTime(DurationMs.progress / 3));
  expect(getFillPercent()).toBeGreaterThan(20);
  expect(getFillPercent() === 60).toBe(isMotionReduced);
  act(() => jest.advanceTimersByTime(DurationMs.progress));
  expect(getFillPercent()).toBe(60);
});
