import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, DeviceEventEmitter, Linking, Modal } from "react-native";
import { hideEpisode, openEpisode } from "@/store/episodeActions";
import { advanceTime, pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup, setNow, TestApp } from "@/test/TestApp";

const linkListeners = new Set();

// expo-router's testing library replaces the function through which the router receives links.
jest.requireMock("expo-linking").addEventListener = Linking.addEventListener;

beforeEach(() => {
  jest.spyOn(BackHandler, "exitApp").mockReset();
  Linking.addEventListener.mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

async function openLink(path) {
  await act(async () => linkListeners.forEach((listener) => listener({ url: `quitapp://${path}` })));
  await advanceTime(250);
}

async function tapNotification(app, id) {
  act(() => app.services.notifier.tapNotification(id));
  await advanceTime(250);
}

/** Android sends Back to the window of an open Modal, and otherwise to `BackHandler`. */
async function pressBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  act(() => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit("hardwareBackPress")));
  await advanceTime(250);
}

async function closeWithBack(title) {
  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText(title)).toBeNull();
}

async function closeSosWithBack() {
  await closeWithBack("It has passed");
  await closeWithBack("Did you smoke?");
}

/** Each entry sends a link or notification, and closes with Back whatever it opened. */
const EXTERNAL_EVENTS = {
  smokeFreeWidget: (app) => openLink(`smokefree?token=${app.data.device.widgetToken}`),
  logWidget: (app) => openLink(`log?token=${app.data.device.widgetToken}`),
  sosWidget: () => openLink("sos").then(closeSosWithBack),
  replayedLogLink: () => openLink("log?token=used").then(pressBack),
  smokeFreeLink: () => openLink("smokefree").then(() => closeWithBack("Smoke-free today?")),
  tabLink: () => openLink("settings"),
  timerNotification: (app) => tapNotification(app, "delayTimer").then(closeSosWithBack),
  reminderNotification: (app) => tapNotification(app, "dailyReminder"),
  goalNotification: (app) => tapNotification(app, "goalDate"),
};

test.each([
  ["/log", "Note (optional)", "At the bus stop"],
  ["/goal-form", "Name", "Bike"],
  ["/profile/habit", "Pack price", "9,20"],
])("text typed in %s survives each link and notification, and Back then asks", async (url, label, text) => {
  const app = await renderApp(await launchWithBackup(), url);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
  for (const [name, sendEvent] of Object.entries(EXTERNAL_EVENTS)) {
    await sendEvent(app);
    expect([name, screen.getPathname(), screen.queryByLabelText(label)?.props.value]).toEqual([name, url, text]);
  }
  expect(app.summary.today.count).toBe(1);

  await pressBack();
  await closeWithBack("Leave without saving?");
  await pressBack();
  await EXTERNAL_EVENTS.sosWidget();
  expect(screen.queryByText("Leave without saving?")).toBeNull();
  await pressBack();
  await pressElement(screen.getByText("Discard"));
  expect(screen).toHavePathname("/");
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test("each link and notification closes a dialog", async () => {
  const app = await renderApp(await launchWithBackup());
  for (const [name, sendEvent] of Object.entries(EXTERNAL_EVENTS)) {
    await pressElement(screen.getByTestId("tab-settings"));
    await pressElement(screen.getByText("Erase all data"));
    expect(screen.getByText("Erase all data?")).toBeOnTheScreen();
    await sendEvent(app);
    expect([name, screen.UNSAFE_queryAllByType(Modal).length]).toEqual([name, 0]);
  }
});

test("Back closes SOS, its question and the Log sheet beneath, one at a time", async () => {
  await renderApp(await launchWithBackup(), "/log");
  await openLink("log");
  await openLink("sos");
  await closeSosWithBack();
  await closeWithBack("How many?");
  expect(screen).toHavePathname("/");
});

test("a sheet that is closing when SOS arrives removes only itself", async () => {
  await renderApp(await launchWithBackup(), "/log");
  fireEvent.press(screen.getByText("Cancel"));
  await openLink("sos");
  await advanceTime(1000);
  await closeSosWithBack();
  await advanceTime();
  expect(screen).toHavePathname("/");
});

test("SOS comes to the front of a sheet that covers it, as the same craving", async () => {
  const app = await renderApp(await launchWithBackup(), "/sos");
  await openLink("log");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Outside");
  await openLink("sos");
  expect(screen.queryByText("Did you smoke?")).toBeNull();
  await closeSosWithBack();
  await pressElement(screen.getByTestId("log-save"));
  expect(screen).toHavePathname("/");
  expect(await act(() => app.exportJson())).toMatchObject({
    cravingEvents: [{}],
    cigaretteLogs: [{ note: "Outside" }],
  });
});

test("an SOS link starts a new craving in an SOS screen that was left open for hours", async () => {
  const app = await renderApp(await launchWithBackup(), "/sos");
  act(() => hideEpisode(app.context));
  setNow("2027-01-04T21:00:00Z");
  await openLink("sos");
  expect(screen).toHavePathname("/sos");
  expect((await act(() => app.exportJson())).cravingEvents).toHaveLength(2);
});

test.each([
  ["delayTimer", "/sos"],
  ["goalDate", "/goals"],
])("a %s notification that launches the app opens %s", async (id, pathname) => {
  const app = await launchWithBackup();
  await app.runAction(openEpisode);
  app.services.notifier.launchTapId = id;
  await renderApp(app);
  expect(screen).toHavePathname(pathname);
});

test("a link to a tab closes screens that hold no input", async () => {
  await renderApp(await launchWithBackup(), "/help");
  await openLink("goals");
  expect(screen).toHavePathname("/goals");
  expect(screen.queryByText("Warning signs", { includeHiddenElements: true })).toBeNull();
});

test("Back leaves the app after a widget's + has launched it", async () => {
  const app = await launchWithBackup();
  await renderApp(app, `/log?token=${app.data.device.widgetToken}`);
  expect(screen.getByTestId("today-count")).toHaveTextContent("1");
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test("links leave the onboarding form as it is", async () => {
  await renderApp(await new TestApp().launchAt(), "/help");
  await pressElement(screen.getByText("Stopping completely"));
  fireEvent.changeText(screen.getByLabelText("Pack price"), "8,50");
  for (const path of ["sos", "log", "savings", "goals"]) await openLink(path);
  expect(screen.getByLabelText("Pack price").props.value).toBe("8,50");
  await pressBack();
  expect(screen.getByText("Where are you right now?")).toBeOnTheScreen();
});
