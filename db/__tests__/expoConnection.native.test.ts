import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { databaseFile } from "../databaseFile";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

function openConnection(prepareAsync) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync });
  return databaseFile.openConnection();
}

test("statements that are started together run one at a time", async () => {
  const events = [];
  const connection = await openConnection(async (sql) => {
    events.push(`prepare ${sql}`);
    return {
      executeAsync: async () => ({ getAllAsync: async () => [sql] }),
      finalizeAsync: async () => events.push(`finalize ${sql}`),
    };
  });
  const results = await Promise.all([
    connection.queryRows("A"),
    connection.runStatement("B"),
    connection.queryRows("C"),
  ]);
  expect(results).toEqual([["A"], undefined, ["C"]]);
  expect(events).toEqual(["A", "B", "C"].flatMap((sql) => [`prepare ${sql}`, `finalize ${sql}`]));
});

test.each([
  [0, "database or disk is full"],
  [5e9, "unable to open database file"],
])("with %d bytes free, a journal that cannot be created is reported as: %s", async (freeByteCount, expected) => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(freeByteCount);
  const connection = await openConnection(() => Promise.reject(new Error("unable to open database file")));
  await expect(connection.runStatement("INSERT")).rejects.toThrow(expected);
});

test.each(["runStatement", "queryRows"])("%s rejects with SQLite's error, not the finalizer's", async (method) => {
  const connection = await openConnection(async () => ({
    executeAsync: () => Promise.reject(new Error("database or disk is full")),
    finalizeAsync: () => Promise.reject(new Error("Error finalizing statement")),
  }));
  await expect(connection[method]("INSERT")).rejects.toThrow("database or disk is full");
});
