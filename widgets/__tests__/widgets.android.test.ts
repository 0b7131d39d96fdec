/** Renders through react-native-android-widget's own tree builder, against a stubbed native module. */
import { AppRegistry, NativeModules } from "react-native";
import { Palettes } from "@/constants/colors";
import { buildWidgetSnapshot } from "@/domain/widgetSnapshot";
import { flushTasks, setNow } from "@/test/TestApp";
import { createWidgetPublisher } from "../widgetPublisher";

const nativeModule = { getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }], drawWidgetById: jest.fn() };

function listProps(node) {
  return [node.props, ...(node.children ?? []).flatMap(listProps)];
}

function getLastDrawing(widgetName, scheme = "light") {
  const [trees] = nativeModule.drawWidgetById.mock.calls.findLast(([, name]) => name === widgetName);
  const props = listProps(trees[scheme]);
  return {
    background: props[0].backgroundColor,
    label: props[0].accessibilityLabel,
    texts: props.flatMap(({ text }) => text ?? []),
    links: props
      .filter(({ clickAction }) => clickAction === "OPEN_URI")
      .map((link) => [link.accessibilityLabel, link.clickActionData.uri]),
  };
}

test("there is no publisher without the native module", () => {
  expect(createWidgetPublisher()).toBeUndefined();
});

describe("with the native module", () => {
  let runHeadlessTask;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date("2027-01-04T14:00:00Z") });
    jest
      .spyOn(AppRegistry, "registerHeadlessTask")
      .mockImplementation((_name, getTask) => (runHeadlessTask = getTask()));
    NativeModules.AndroidWidget = nativeModule;
    await createWidgetPublisher().publishSnapshot(
      buildWidgetSnapshot({ date: "2027-01-04", count: 3, token: "abc", isQuitting: true })
    );
    await flushTasks();
  });

  test.each(["light", "dark"])("both sizes render in the %s theme", (scheme) => {
    const small = {
      background: Palettes[scheme].surface,
      label: expect.stringMatching(/^3 cigarettes on Monday/),
      texts: ["Mon", "3", "+"],
      links: [["Log a cigarette", "quitapp://log?token=abc"]],
    };
    expect(getLastDrawing("SmallWidget", scheme)).toEqual(small);
    expect(getLastDrawing("MediumWidget", scheme)).toEqual({
      ...small,
      texts: [...small.texts, "Smoke-free today", "SOS"],
      links: [...small.links, ["Smoke-free today", "quitapp://smokefree?token=abc"], ["SOS", "quitapp://sos"]],
    });
  });

  test("both sizes show a smoke-free mark until midnight", async () => {
    await createWidgetPublisher().publishSnapshot(
      buildWidgetSnapshot({ date: "2027-01-04", count: 0, isSmokeFree: true, token: "abc", isQuitting: true })
    );
    await flushTasks();
    expect(getLastDrawing("SmallWidget")).toMatchObject({
      label: expect.stringMatching(/^Marked smoke-free on Monday/),
      texts: ["Mon ✓", "0", "+"],
    });
    expect(getLastDrawing("MediumWidget").texts).toContain("Marked smoke-free");
    setNow("2027-01-05T00:01:00Z");
    await runHeadlessTask({ widgetAction: "WIDGET_UPDATE", widgetName: "MediumWidget", widgetId: 1 });
    expect(getLastDrawing("MediumWidget").texts).toEqual(["Tue", "0", "+", "Smoke-free today", "SOS"]);
  });

  test("the periodic update resets the count after midnight, without the app", async () => {
    setNow("2027-01-05T00:01:00Z");
    await runHeadlessTask({ widgetAction: "WIDGET_UPDATE", widgetName: "SmallWidget", widgetId: 1 });
    expect(getLastDrawing("SmallWidget")).toMatchObject({
      texts: ["Tue", "0", "+"],
      links: [["Log a cigarette", "quitapp://log?token=abc"]],
    });
  });
});
