import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, TextInput } from "react-native";
import { Touchable } from "../../Touchable";
import { TapGuard } from "../TapGuard";

let pressedIds;
let timestamp = 0;

beforeEach(() => {
  pressedIds = [];
  const renderControl = (id, repeatable) => (
    <Touchable testID={id} repeatable={repeatable} onPress={() => pressedIds.push(id)} />
  );
  render(
    <TapGuard>
      {renderControl("open")}
      {renderControl("confirm")}
      {renderControl("stepper", true)}
      <TextInput testID="input" />
    </TapGuard>
  );
});

/** Follows the responder protocol: the view is pressed unless the root captures the touch. Returns its host node. */
function tapView(id, { afterMs = 1000, pageX = 100 } = {}) {
  timestamp += afterMs;
  const node = { id, contains: (other) => other.id === id };
  const event = { nativeEvent: { pageX, pageY: 100, timestamp }, target: node, currentTarget: node };
  if (!screen.root.props.onStartShouldSetResponderCapture(event)) fireEvent.press(screen.getByTestId(id), event);
  return node;
}

test.each([
  ["the same control after 50 ms is ignored", "open", "open", { afterMs: 50 }, 1],
  ["another control after 400 ms is ignored", "open", "confirm", { afterMs: 400 }, 1],
  ["a point 24 points away is ignored", "open", "confirm", { afterMs: 100, pageX: 124 }, 1],
  ["a point 25 points away works", "open", "confirm", { afterMs: 100, pageX: 125 }, 2],
  ["the same control after 500 ms works", "open", "open", { afterMs: 500 }, 2],
  ["the same control with an earlier timestamp works", "open", "open", { afterMs: -100 }, 2],
  ["the same repeatable control works", "stepper", "stepper", { afterMs: 50 }, 2],
  ["a repeatable control that has just appeared is ignored", "open", "stepper", { afterMs: 200 }, 1],
  ["a control that replaced a repeatable one is ignored", "stepper", "confirm", { afterMs: 200 }, 1],
])("a second tap on %s", (_title, firstId, secondId, options, expectedCount) => {
  tapView(firstId);
  tapView(secondId, options);
  expect(pressedIds).toEqual([firstId, secondId].slice(0, expectedCount));
});

test("a burst of taps counts once", () => {
  tapView("open");
  for (let tapCount = 0; tapCount < 4; tapCount++) tapView("confirm", { afterMs: 300 });
  expect(pressedIds).toEqual(["open"]);
});

test("a screen reader's activations all count", () => {
  tapView("open");
  for (let tapCount = 0; tapCount < 2; tapCount++) fireEvent(screen.getByTestId("open"), "click", { nativeEvent: {} });
  expect(pressedIds).toHaveLength(3);
});

test("a text input keeps the keyboard only after a deliberate tap", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  tapView("open");
  fireEvent(screen.root, "focus", { target: tapView("input", { afterMs: 200 }) });
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  fireEvent(screen.root, "focus", { target: tapView("input") });
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
