import { RuleError } from "@/domain/errors";
import { createLogger } from "../logger";

function createMemoryStorage() {
  const storage = {
    text: "",
    isFull: false,
    readText: () => storage.text,
    writeText(text) {
      if (storage.isFull) throw new Error("No space left on device");
      storage.text = text;
    },
    deleteText: () => void (storage.text = ""),
  };
  return storage;
}

test.each([
  ["a rule error", new RuleError("numberAmbiguous", { text: "secret" }), /save: RuleError numberAmbiguous at /],
  [
    "a message that resembles a stack frame",
    new SyntaxError('Unexpected token in "secret\n    at secret.js:1:2"'),
    /save: SyntaxError at logger\.test\.ts:\d+:\d+/,
  ],
  ["an SQLite error", new Error("UNIQUE constraint failed: secret"), /save: Error constraint failed at /],
  [
    "an error with a cause",
    new Error("secret", { cause: new TypeError("secret") }),
    /save: Error at .* caused by TypeError at /,
  ],
  ["a thrown string", "secret", /save: string$/],
])("%s is recorded without its text", (_name, error, expected) => {
  const storage = createMemoryStorage();
  createLogger(storage).logError("save", error);
  expect(storage.text).toMatch(expected);
  expect(storage.text).not.toContain("secret");
});

test("the log keeps the latest 100 errors across launches", () => {
  const storage = createMemoryStorage();
  for (let index = 1; index <= 150; index++) createLogger(storage).logError(`operation${index}`, new Error());
  const lines = createLogger(storage).readLog();
  expect([lines.length, lines[0], lines[99]]).toEqual([
    100,
    expect.stringContaining("operation51:"),
    expect.stringContaining("operation150:"),
  ]);
});

test("with storage full, errors can be read at once and are stored with the next one", async () => {
  const storage = Object.assign(createMemoryStorage(), { isFull: true });
  const logger = createLogger(storage);
  logger.logError("first", new Error());
  expect([logger.readLog().length, storage.text]).toEqual([1, ""]);
  storage.isFull = false;
  logger.logError("second", new Error());
  expect(createLogger(storage).readLog()).toEqual([expect.stringMatching(/first/), expect.stringMatching(/second/)]);

  storage.isFull = true;
  logger.logError("third", new Error());
  await logger.clearLog();
  expect(logger.readLog()).toEqual([]);
});
