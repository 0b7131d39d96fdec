import { redirectSystemPath } from "@/app/+native-intent";

let mockStoredLink = null;
jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockStoredLink,
  clearInitialURL: () => (mockStoredLink = null),
}));

const LAUNCH_WITHOUT_LINK = { path: "quitapp:///", initial: true };

test("a launch link that the router missed is opened, and only once", () => {
  mockStoredLink = "quitapp://sos";
  expect(redirectSystemPath(LAUNCH_WITHOUT_LINK)).toBe("quitapp://sos");
  expect(redirectSystemPath(LAUNCH_WITHOUT_LINK)).toBe("quitapp:///");
});

test("a link to the running app is not opened again when the activity is recreated", () => {
  mockStoredLink = "quitapp://log";
  expect(redirectSystemPath({ path: "quitapp://log", initial: false })).toBe("quitapp://log");
  expect(redirectSystemPath(LAUNCH_WITHOUT_LINK)).toBe("quitapp:///");
});

test("a link to a tab reaches the router only at launch", () => {
  expect(redirectSystemPath({ path: "quitapp://goals", initial: true })).toBe("quitapp://goals");
  expect(redirectSystemPath({ path: "quitapp://goals", initial: false })).toBeNull();
});
