/** Renders the serialized layout in the JavaScript runtime that expo-widgets builds for its iOS extension. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import vm from "node:vm";
import { Palettes } from "@/constants/colors";
import { buildWidgetSnapshot } from "@/domain/widgetSnapshot";

const SNAPSHOT = buildWidgetSnapshot({
  date: "2027-01-04",
  count: 3,
  isSmokeFree: false,
  token: "abc",
  isQuitting: true,
});
const mockWidget = { isLinked: true };

jest.mock("expo", () => {
  const actual = jest.requireActual("expo");
  class Widget {
    constructor(name, layout) {
      Object.assign(mockWidget, { name, layout });
    }
    updateTimeline(entries) {
      mockWidget.entries = entries;
    }
  }
  return {
    ...actual,
    requireOptionalNativeModule: () => (mockWidget.isLinked ? { Widget } : null),
    requireNativeModule: (name) => (name === "ExpoWidgets" ? { Widget } : actual.requireNativeModule(name)),
  };
});

const { createWidgetPublisher } = jest.requireActual("../widgetPublisher");
const runtime = vm.createContext({ console });

function listNodes(node) {
  return [node, ...[node.props?.children ?? []].flat(Infinity).flatMap(listNodes)];
}

function renderWidget(props, widgetFamily, colorScheme = "light") {
  const nodes = listNodes(JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, { widgetFamily, colorScheme }))));
  const listModifiers = (type) =>
    nodes.flatMap((node) => node.props?.modifiers ?? []).filter(({ $type }) => $type === type);
  return {
    texts: nodes.flatMap((node) => node.props?.text ?? []),
    links: nodes.flatMap((node) => node.props?.destination ?? []),
    widgetUrls: listModifiers("widgetURL").map(({ url }) => url),
    labels: listModifiers("accessibilityLabel").map(({ label }) => label),
    background: JSON.stringify(listModifiers("containerBackground")),
  };
}

beforeAll(async () => {
  execFileSync(process.execPath, ["node_modules/expo-widgets/scripts/build-bundle.mjs"], {
    env: { ...process.env, NODE_ENV: "production" },
    stdio: "pipe",
  });
  vm.runInContext(readFileSync("node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle", "utf8"), runtime);
});

beforeEach(async () => {
  mockWidget.isLinked = true;
  await createWidgetPublisher().publishSnapshot(SNAPSHOT);
  vm.runInContext(`__expoWidgetLayout = (${mockWidget.layout})`, runtime);
});

describe.each(["light", "dark"])("in the %s theme", (scheme) => {
  const shared = {
    labels: ["3 cigarettes today", "Log a cigarette"],
    background: expect.stringContaining(Palettes[scheme].surface),
  };

  test("the small widget is one link without a token in quit mode", () => {
    expect(renderWidget(mockWidget.entries[0].props, "systemSmall", scheme)).toEqual({
      ...shared,
      texts: ["Today", "3"],
      links: [],
      widgetUrls: ["quitapp://log"],
    });
  });

  test("the medium widget has three links", () => {
    expect(renderWidget(mockWidget.entries[0].props, "systemMedium", scheme)).toEqual({
      ...shared,
      texts: ["Today", "3", "Smoke-free today", "SOS"],
      links: ["quitapp://log?token=abc", "quitapp://smokefree?token=abc", "quitapp://sos"],
      widgetUrls: [],
    });
  });
});

test("the count resets at midnight, and no prop is null", () => {
  const { timestamp, props } = mockWidget.entries[1];
  expect([timestamp, renderWidget(props, "systemSmall").texts]).toEqual([
    Date.parse("2027-01-05T00:00:00Z"),
    ["Today", "0"],
  ]);
  expect(JSON.stringify(mockWidget.entries)).not.toContain("null");
});

test("both sizes show a smoke-free mark until midnight", async () => {
  await createWidgetPublisher().publishSnapshot({ ...SNAPSHOT, count: 0, isSmokeFree: true });
  const [today, tomorrow] = mockWidget.entries.map(({ props }) => props);
  expect(renderWidget(today, "systemSmall")).toMatchObject({
    texts: ["Today ✓", "0"],
    labels: ["Marked smoke-free", "Log a cigarette"],
  });
  expect(renderWidget(today, "systemMedium").texts).toContain("Marked smoke-free");
  expect(renderWidget(tomorrow, "systemMedium").texts).toEqual(["Today", "0", "Smoke-free today", "SOS"]);
});

test("the placeholder renders without props", () => {
  expect(renderWidget({}, "systemMedium")).toMatchObject({ texts: [], links: [] });
});

test("there is no publisher without the native module", () => {
  mockWidget.isLinked = false;
  expect(createWidgetPublisher()).toBeUndefined();
});
