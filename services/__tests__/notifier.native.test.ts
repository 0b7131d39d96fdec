/** Runs the adapter through expo-notifications' own JavaScript, and replaces only the native modules beneath it. */
import "expo";
import { Platform } from "react-native";
import { canScheduleExactAlarms, openSettings } from "react-native-permissions";
import { flushTasks } from "@/test/TestApp";

const listeners = {};
const nativeModule = {
  addListener: (eventName, listener) => {
    listeners[eventName] = listener;
    return { remove: () => delete listeners[eventName] };
  },
  emit: () => undefined,
  ...Object.fromEntries(
    [
      "scheduleNotificationAsync",
      "cancelScheduledNotificationAsync",
      "dismissNotificationAsync",
      "setNotificationChannelAsync",
      "getPermissionsAsync",
      "requestPermissionsAsync",
      "handleNotificationAsync",
      "getLastNotificationResponse",
      "clearLastNotificationResponse",
    ].map((name) => [name, jest.fn()])
  ),
};

Object.assign(jest.requireMock("expo-modules-core"), {
  requireNativeModule: () => nativeModule,
  LegacyEventEmitter: function getEmitter() {
    return nativeModule;
  },
});

const { createNotifier } = jest.requireActual("../notifier");
const buildResponse = (identifier) => ({ notification: { request: { identifier, content: {} } } });

beforeEach(() => jest.clearAllMocks());

test("an instant becomes a native trigger under the caller's ID", async () => {
  const notifier = createNotifier();
  await notifier.schedule("delayTimer", new Date("2027-01-04T12:05:00Z"), "Title", "Body");
  await notifier.cancel("delayTimer");
  expect(nativeModule.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      "delayTimer",
      { title: "Title", body: "Body" },
      { type: "date", timestamp: Date.parse("2027-01-04T12:05:00Z"), channelId: "default" },
    ],
  ]);
  expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith("delayTimer");
});

test("a delivered notification is dismissed by its ID", async () => {
  await createNotifier().dismiss("delayTimer");
  expect(nativeModule.dismissNotificationAsync.mock.calls).toEqual([["delayTimer"]]);
});

test("Android's channel exists before the prompt, and `status` decides the result", async () => {
  let channelCount;
  nativeModule.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = nativeModule.setNotificationChannelAsync.mock.calls.length;
    return { status: "denied", granted: true };
  });
  expect(await createNotifier().requestPermission()).toBe("denied");
  expect(channelCount).toBe(Platform.OS === "android" ? 1 : 0);
});

test.each([
  [{ status: "granted", canAskAgain: true }, "granted"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
])("%o reads as %s", async (response, expected) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response);
  expect(await createNotifier().getPermission()).toBe(expected);
});

test("a notification that arrives in the foreground is shown with sound", async () => {
  createNotifier();
  listeners.onHandleNotification({ id: "1", ...buildResponse("delayTimer") });
  await flushTasks();
  expect(nativeModule.handleNotificationAsync.mock.calls).toMatchObject([
    ["1", { shouldShowBanner: true, shouldPlaySound: true }],
  ]);
});

test("the launching tap and each later tap with the same ID are reported", () => {
  const listener = jest.fn();
  nativeModule.getLastNotificationResponse.mockReturnValueOnce(buildResponse("delayTimer"));
  const unsubscribe = createNotifier().subscribeToTaps(listener);
  listeners.onDidReceiveNotificationResponse(buildResponse("delayTimer"));
  unsubscribe();
  expect(listener.mock.calls).toEqual([["delayTimer"], ["delayTimer"]]);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(listeners).not.toHaveProperty("onDidReceiveNotificationResponse");
});

test("only Android reports and offers exact alarm access", async () => {
  const { exactAlarms } = createNotifier();
  canScheduleExactAlarms.mockResolvedValue(false);
  await exactAlarms?.openSettings();
  expect([await exactAlarms?.hasAccess(), openSettings.mock.calls]).toEqual(
    Platform.OS === "android" ? [false, [["alarms"]]] : [undefined, []]
  );
});
