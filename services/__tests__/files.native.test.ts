/** Runs the phone adapters against the in-memory file system of jest-expo. */
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { databaseFile } from "@/db/databaseFile";
import { backupFiles } from "../backupFiles";
import { createLogger } from "../logger";
import { logStorage } from "../logStorage";
import { logUncaughtErrors } from "../uncaughtErrors";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));

function writeFile(text, ...pathParts) {
  const file = new File(...pathParts);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

test("an export is shared from the cache, can be repeated, and is deleted on erase", async () => {
  await backupFiles.shareFile("backup.json", "first");
  await backupFiles.shareFile("backup.json", "second");
  const [uri, options] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), options.mimeType]).toEqual(["second", "application/json"]);
  await backupFiles.deleteCachedFiles();
  expect(new File(uri).exists).toBe(false);
});

test("a picked file is read without its byte order mark, and erase leaves no copy of it", async () => {
  const inbox = new Directory(Paths.cache.parentDirectory, "tmp", "app.unlit-Inbox");
  const pickerCache = new Directory(Paths.cache, "DocumentPicker");
  inbox.create({ intermediates: true });
  getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const directories = [Platform.OS === "ios" && inbox, copyToCacheDirectory && pickerCache].filter(Boolean);
    return { assets: directories.map((directory) => writeFile("\ufeff{}", directory, "picked.json")).slice(-1) };
  });
  expect(await backupFiles.pickFile()).toBeNull();
  const file = await backupFiles.pickFile();
  expect([file.byteCount, await file.readText()]).toEqual([5, "{}"]);
  await backupFiles.deleteCachedFiles();
  expect([inbox.list(), pickerCache.exists]).toEqual([[], false]);
});

test("only Android saves to a picked directory, and a cancelled picker is not an error", async () => {
  const directory = new Directory(Paths.document, "Download");
  directory.create({ intermediates: true });
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockRejectedValueOnce(Object.assign(new Error("cancelled"), { code: "ERR_PICKER_CANCELLED" }))
    .mockResolvedValueOnce(directory);
  const results = [await backupFiles.saveFile?.("a.json", "first"), await backupFiles.saveFile?.("b.json", "second")];
  expect([...results, ...directory.list().map((file) => file.textSync())]).toEqual(
    Platform.OS === "android" ? [false, true, "second"] : [undefined, undefined]
  );
});

test("a fatal error is in the log file before React Native handles it, and clearing deletes the file", async () => {
  let storedText;
  ErrorUtils.setGlobalHandler(() => (storedText = logStorage.readText()));
  const logger = createLogger(logStorage);
  logUncaughtErrors(logger);
  ErrorUtils.reportFatalError(new TypeError("undefined is not a function"));
  expect(storedText).toMatch(/uncaughtError: TypeError at /);
  await logger.clearLog();
  expect(new File(Paths.cache, "errors.log").exists).toBe(false);
});

test("a quarantined database keeps its bytes", async () => {
  const { uri } = writeFile("damaged", Paths.document, "SQLite", "unlit.db");
  await databaseFile.quarantineFile();
  const quarantine = new Directory(Paths.document, "unreadable-databases");
  expect([new File(uri).exists, await quarantine.list()[0].list()[0].text()]).toEqual([false, "damaged"]);
  await databaseFile.deleteQuarantinedFiles();
  expect(quarantine.exists).toBe(false);
});
