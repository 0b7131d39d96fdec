/** A `Logger` that keeps the original error objects, for assertions. */
export class FakeLogger {
  entries = [];

  logError(operation, error) {
    this.entries.push({ operation, error });
  }

  readLog() {
    return this.entries.map(({ operation, error }) => `${operation}: ${error}`);
  }

  async clearLog() {
    this.entries = [];
  }
}
