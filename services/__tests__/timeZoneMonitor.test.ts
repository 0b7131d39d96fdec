import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { createTimeZoneMonitor } from "../timeZoneMonitor";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test("the runtime restarts only when the device's time zone has changed", async () => {
  getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin" }]);
  const monitor = createTimeZoneMonitor();
  await monitor.syncTimeZone();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  getCalendars.mockReturnValue([{ timeZone: "Asia/Tokyo" }]);
  await monitor.syncTimeZone();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
