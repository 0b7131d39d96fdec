/** A `Notifier` that records what is scheduled and lets a test fire it. */
export class FakeNotifier {
  permission = "undetermined";
  promptResult = "granted";
  failsToSchedule = false;
  /** The ID of the notification whose tap launched the app. */
  launchTapId = null;
  scheduled = {};
  delivered = [];
  private tapListeners = new Set();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return (this.permission = this.promptResult);
  }

  async schedule(id, fireAt, title, body) {
    if (this.failsToSchedule) throw new Error(`Cannot schedule ${id}`);
    this.scheduled[id] = { fireAt: fireAt.toISOString(), title, body };
  }

  async cancel(id) {
    delete this.scheduled[id];
  }

  async dismiss(id) {
    this.delivered = this.delivered.filter((deliveredId) => deliveredId !== id);
  }

  async dismissAll() {
    this.delivered = [];
  }

  subscribeToTaps(listener) {
    if (this.launchTapId) listener(this.launchTapId);
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  fireDueNotifications() {
    for (const [id, { fireAt }] of Object.entries(this.scheduled)) {
      if (!(Date.parse(fireAt) <= Date.now())) continue;
      this.delivered.push(id);
      delete this.scheduled[id];
    }
  }

  tapNotification(id) {
    this.tapListeners.forEach((listener) => listener(id));
  }
}
