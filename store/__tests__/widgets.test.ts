import { buildBackup, buildReduceBackup, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import { launchWithBackup } from "@/test/TestApp";
import { resumeApp } from "../lifecycleActions";
import { redeemWidgetToken } from "../widgetLinkActions";

const getPublished = (app) => app.services.widgetPublisher.published.getState();

test("a token writes once, however often it arrives, and changes only then", async () => {
  const app = await launchWithBackup();
  const token = app.data.device.widgetToken;
  await app.logCigarette();
  await app.runAction(redeemWidgetToken, "log", "unknown");
  await app.launchAt();
  const results = await Promise.all([1, 2, 3].map(() => app.runAction(redeemWidgetToken, "log", token)));
  expect(results).toEqual(["written", "invalidToken", "invalidToken"]);
  expect(app.summary.today.count).toBe(2);
  expect(getPublished(app).snapshot.logUrl).not.toContain(token);
});

test("a refused mark uses its token, so that a replay cannot mark the next day", async () => {
  const app = await launchWithBackup();
  const token = (await app.logCigarette()).device.widgetToken;
  expect(await app.runAction(redeemWidgetToken, "smokeFree", token)).toBe("dayHasLogs");
  await app.launchAt("2027-01-05T09:00:00Z");
  expect(await app.runAction(redeemWidgetToken, "smokeFree", token)).toBe("invalidToken");
});

test("the snapshot has today's mark until a cigarette overrides it", async () => {
  const app = await launchWithBackup();
  await app.runAction(redeemWidgetToken, "smokeFree", app.data.device.widgetToken);
  expect(getPublished(app).snapshot.isSmokeFree).toBe(true);
  await app.logCigarette();
  expect(getPublished(app).snapshot.isSmokeFree).toBe(false);
});

test("the whole-widget link omits the token in quit mode only", async () => {
  expect(getPublished(await launchWithBackup()).snapshot.wholeWidgetLogUrl).toBe("quitapp://log");
  expect(getPublished(await launchWithBackup(buildReduceBackup(5))).snapshot.wholeWidgetLogUrl).toContain("?token=");
});

test("each write and each foreground publishes one snapshot", async () => {
  const app = await launchWithBackup();
  const { publishCount } = getPublished(app);
  await app.logCigarette();
  expect(getPublished(app)).toMatchObject({ publishCount: publishCount + 1, snapshot: { count: 1 } });
  await app.runAction(resumeApp);
  expect(getPublished(app).publishCount).toBe(publishCount + 2);
});

test.each([
  ["rejects", () => Promise.reject(new Error("No widget host"))],
  ["hangs", () => new Promise(() => undefined)],
])("a publisher that %s does not block a write", async (_behavior, publishSnapshot) => {
  const app = await launchWithBackup(buildBackup(), THREE_DAYS_AFTER_QUIT, { widgetPublisher: { publishSnapshot } });
  expect((await app.logCigarette()).summary.today.count).toBe(1);
});
