import { flushTasks, launchWithBackup } from "@/test/TestApp";
import { buyTip, loadTipCatalog } from "../supportActions";

async function startPurchase(storeSettings) {
  const app = await launchWithBackup();
  app.services.tipStore.settings.setState(storeSettings);
  const results = [];
  return { app, results, purchase: buyTip(app.context, "tipSmall", (result) => results.push(result)) };
}

test("a paid tip is reported as done when its record cannot be written", async () => {
  const { app, results, purchase } = await startPurchase({ result: "done", delayMs: 600 });
  await app.state.database.executeScript("PRAGMA query_only = ON");
  await jest.advanceTimersByTimeAsync(600);
  await purchase;
  await flushTasks();
  expect(results).toEqual(["done"]);
  expect(app.services.logger.entries).toMatchObject([{ operation: "saveTipPurchase" }]);
});

test("a purchase times out after 30 seconds, and its late answer is still reported and stored once", async () => {
  const { app, results, purchase } = await startPurchase({ result: "done", delayMs: 90_000 });
  await jest.advanceTimersByTimeAsync(30_000);
  await purchase;
  expect(results).toEqual(["timedOut"]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(results).toEqual(["timedOut", "done"]);
  expect((await app.exportJson()).tipPurchases).toMatchObject([{ productId: "tipSmall", state: "done" }]);
});

test("a store that never lists its products times out", async () => {
  const app = await launchWithBackup();
  app.services.tipStore.products = () => new Promise(() => undefined);
  await Promise.all([
    expect(loadTipCatalog(app.context)).rejects.toThrow("10000 ms"),
    jest.advanceTimersByTimeAsync(10_000),
  ]);
});
