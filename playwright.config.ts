import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/chromium";
import { DEVELOPMENT_URL, PRODUCTION_URL, TIME_ZONE } from "./e2e/support/environment";

function serveDirectory(directory, url) {
  return { command: `sirv ${directory} --single --quiet --host 127.0.0.1 --port ${new URL(url).port}`, url };
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PRODUCTION_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  webServer: [serveDirectory("dist", PRODUCTION_URL), serveDirectory("dev/dist", DEVELOPMENT_URL)],
});
