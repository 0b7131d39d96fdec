/** Runs the phone adapters against the in-memory file system of jest-expo. */
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { databaseFile } from "@/db/databaseFile";
import { backupFiles } from "../backupFiles";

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

test("a picked file is read without its byte order mark, and its cached copy is deleted on erase", async () => {
  const { uri } = writeFile("\ufeff{}", Paths.cache, "DocumentPicker", "picked.json");
  getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockResolvedValueOnce({ assets: [{ uri }] });
  expect(await backupFiles.pickFile()).toBeNull();
  const file = await backupFiles.pickFile();
  expect([file.byteCount, await file.readText()]).toEqual([5, "{}"]);
  await backupFiles.deleteCachedFiles();
  expect(new File(uri).exists).toBe(false);
});

test("a quarantined database keeps its bytes", async () => {
  const { uri } = writeFile("damaged", Paths.document, "SQLite", "unlit.db");
  await databaseFile.quarantineFile();
  const quarantine = new Directory(Paths.document, "unreadable-databases");
  expect([new File(uri).exists, await quarantine.list()[0].list()[0].text()]).toEqual([false, "damaged"]);
  await databaseFile.deleteQuarantinedFiles();
  expect(quarantine.exists).toBe(false);
});
