/** Reads the output of `build:web`, `build:dev` and `build:native`. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** One string literal or property name from each module that the development entry bundles. */
const DEVELOPMENT_MARKERS = [
  "Hide developer tools",
  "widget-link",
  "FAKE_TIP_RESULTS",
  "publishCount",
  "Waiting for the bus",
];
const PRODUCTION_MARKER = "unlit-backup";

function findMarkers(outputDirectory, platform) {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const bytes = Buffer.concat(readdirSync(directory).map((name) => readFileSync(path.join(directory, name))));
  return [PRODUCTION_MARKER, ...DEVELOPMENT_MARKERS].filter((marker) => bytes.includes(marker));
}

test("the development bundle contains every marker", () => {
  expect(findMarkers("dev/dist", "web")).toEqual([PRODUCTION_MARKER, ...DEVELOPMENT_MARKERS]);
});

test.each([
  ["dist", "web"],
  ["dist-native", "ios"],
  ["dist-native", "android"],
])("the %s bundle for %s contains no code from dev/", (directory, platform) => {
  expect(findMarkers(directory, platform)).toEqual([PRODUCTION_MARKER]);
});
