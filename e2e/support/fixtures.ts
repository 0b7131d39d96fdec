import { test as base, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";
import { installInputClock } from "./inputClock";

/** Runs in the page. Headless Chromium denies every notification, so this stands in for the Notification API. */
function installNotificationApi(promptResult) {
  window.Notification = class {
    static get permission() {
      return sessionStorage.getItem("permission") ?? "default";
    }

    static async requestPermission() {
      if (promptResult === "unanswered") await new Promise(() => undefined);
      sessionStorage.setItem("permission", promptResult);
      return promptResult;
    }

    constructor(title, { body }) {
      window.lastNotification = this;
      (window.notificationsByTitle ??= {})[title] = this;
      window.recordNotification({ title, body, shownAtMs: Date.now() });
    }

    close() {}
  };
}

export const test = base.extend({
  permissionPromptResult: ["granted", { option: true }],

  context: async ({ context }, provide) => {
    await context.addInitScript(installInputClock);
    await provide(context);
  },

  notifications: [
    async ({ context, permissionPromptResult }, provide) => {
      const notifications = [];
      await context.exposeFunction("recordNotification", (notification) => notifications.push(notification));
      await context.addInitScript(installNotificationApi, permissionPromptResult);
      await provide(notifications);
    },
    { auto: true },
  ],

  /** Fails every test that logs a console error, throws in the page or requests another origin. */
  pageFaults: [
    async ({ context, baseURL }, provide) => {
      const faults = [];
      context.on(
        "console",
        (message) => message.type() === "error" && faults.push(`console: ${message.text()} ${message.location().url}`)
      );
      context.on("weberror", (webError) => faults.push(`exception: ${webError.error().stack}`));
      context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== "data:") faults.push(`request: ${request.url()}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page }, provide) => provide(new AppDriver(page)),
});

export { expect };
