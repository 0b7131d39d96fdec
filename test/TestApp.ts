import { createFakeTipStore } from "@/dev/fakeTipStore";
import { createFakeWidgetPublisher } from "@/dev/fakeWidgetPublisher";
import { parseBackup } from "@/domain/backupFile";
import { exportBackup, restoreBackup } from "@/store/backupActions";
import { startApp } from "@/store/lifecycleActions";
import { saveLog } from "@/store/logActions";
import { buildBackup, THREE_DAYS_AFTER_QUIT } from "./builders";
import { FakeLogger } from "./FakeLogger";
import { FakeNotifier } from "./FakeNotifier";
import { MemoryDatabaseFile, sqlJs } from "./MemoryDatabaseFile";

const { setImmediate: scheduleRealTask } = globalThis;

export function flushTasks() {
  return new Promise((resolve) => scheduleRealTask(resolve));
}

export function setNow(instant) {
  jest.setSystemTime(new Date(instant));
}

export function createTestServices(overrides = {}) {
  return {
    logger: new FakeLogger(),
    databaseFile: new MemoryDatabaseFile(),
    notifier: new FakeNotifier(),
    tipStore: createFakeTipStore(),
    widgetPublisher: createFakeWidgetPublisher(),
    backupFiles: { pickFile: jest.fn(), shareFile: jest.fn(), deleteCachedFiles: jest.fn() },
    ...overrides,
  };
}

/** The real store on real SQL, with fake services. */
export class TestApp {
  context;

  constructor(public services = createTestServices()) {}

  get state() {
    return this.context.store.getState();
  }

  get data() {
    return this.state.data;
  }

  get summary() {
    return this.data.summary;
  }

  /** Starts a new process on the same database file. */
  async launchAt(now = THREE_DAYS_AFTER_QUIT) {
    await sqlJs;
    jest.useFakeTimers({ now: new Date(now) });
    this.context = startApp({ ...this.services });
    await flushTasks();
    return this;
  }

  async runAction(action, ...args) {
    const result = await action(this.context, ...args);
    await flushTasks();
    return result;
  }

  logCigarette(date = null, time = "10:00") {
    return this.runAction(saveLog, { dateTime: date && { date, time }, trigger: null, note: "" });
  }

  async exportJson() {
    await this.runAction(exportBackup);
    return JSON.parse(this.services.backupFiles.shareFile.mock.lastCall[1]);
  }

  restoreJson(backup) {
    return this.runAction(restoreBackup, parseBackup(JSON.stringify(backup)));
  }
}

export async function launchWithBackup(backup = buildBackup(), now = THREE_DAYS_AFTER_QUIT, serviceOverrides = {}) {
  const app = await new TestApp(createTestServices(serviceOverrides)).launchAt(now);
  await app.restoreJson(backup);
  return app;
}
