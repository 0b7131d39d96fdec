import { describeError } from "../describeError";

test.each([
  new Error("Error code 13: database or disk is full"),
  new Error("QuotaExceededError: No space available for this operation"),
  new Error("java.io.IOException: write failed: ENOSPC (No space left on device)"),
  new Error("migration failed", { cause: new Error("database or disk is full") }),
])("%s asks the user to free up space", (error) => {
  expect(describeError(error)).toMatch(/^That couldn't be saved.* Free up some space/);
});

test.each([
  [new TypeError("undefined is not a function"), "writeFailed", /couldn't be saved.* a fault in Unlit/],
  [new RangeError("Invalid time value"), "exportFailed", /couldn't be created.* a fault in Unlit/],
  [new Error("database is locked"), "writeFailed", /couldn't be saved.* Try again/],
  [new Error("permission denied"), "fileUnreadable", /couldn't be opened.* Save a copy/],
])("%s does not mention space", (error, fallback, expected) => {
  expect(describeError(error, fallback)).toMatch(expected);
  expect(describeError(error, fallback)).not.toMatch(/space/);
});
