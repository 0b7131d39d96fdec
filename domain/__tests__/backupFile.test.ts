import * as fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/arbitraries";
import { buildBackup, buildLogs, buildPeriod } from "@/test/builders";
import backupVersion1 from "@/test/fixtures/backup-v1.json";
import backupVersion2 from "@/test/fixtures/backup-v2.json";
import { TestApp } from "@/test/TestApp";
import { parseBackup } from "../backupFile";
import { isInstant } from "../calendar";
import { RuleError } from "../errors";

const stringifyBackup = (overrides) => JSON.stringify(buildBackup(overrides));

test.each([
  ["backupEmpty", " \n"],
  ["backupNotJson", "date,count\n2027-01-01,3"],
  ["backupTruncated", stringifyBackup({}).slice(0, -20)],
  ...["{}", "[]", "null", '{"format":"other"}'].map((text) => ["backupWrongFormat", text]),
  ["backupNewerVersion", '{"format":"unlit-backup","version":3}'],
  ['backupInvalidField {"path":"dayMarks"}', stringifyBackup({ dayMarks: undefined })],
  ['backupInvalidField {"path":"dayMarks.0.date"}', stringifyBackup({ dayMarks: [{ date: "2027-02-30" }] })],
  ['backupInvalidField {"path":"trackingPeriods"}', stringifyBackup({ trackingPeriods: [] })],
  [
    'backupInvalidField {"path":"cigaretteLogs.0.at"}',
    stringifyBackup({ cigaretteLogs: buildLogs("2027-01-02", 1, { at: "2027-01-02T10:00:00" }) }),
  ],
  [
    'backupDuplicate {"path":"cigaretteLogs.1.id"}',
    stringifyBackup({ cigaretteLogs: buildLogs("2027-01-02", 2, { id: "same" }) }),
  ],
  [
    "backupInconsistentPeriods",
    stringifyBackup({ trackingPeriods: [buildPeriod("reduce", "2027-01-01"), buildPeriod("quit", "2027-01-03")] }),
  ],
  [
    "backupInconsistentPeriods",
    stringifyBackup({ trackingPeriods: [buildPeriod("quit", "2027-01-03", "2027-01-01")] }),
  ],
  [
    'backupInvalidField {"path":"cigaretteLogs.0.at"}',
    stringifyBackup({ cigaretteLogs: buildLogs("2027-01-02", 1, { at: "2027-01-02T24:00:00Z" }) }),
  ],
  [
    'backupInvalidField {"path":"cigaretteLogs.0.quantity"}',
    JSON.stringify({ ...backupVersion2, cigaretteLogs: buildLogs("2027-01-02", 1, { quantity: 201 }) }),
  ],
])("a file is refused with %s", (message, text) => {
  expect(() => parseBackup(text)).toThrow(message);
});

test.each(["2027-01-02T10:00+05:30", "2027-01-02 10:00:00+0530"])("the instant %s is stored in UTC", (at) => {
  const text = stringifyBackup({ cigaretteLogs: buildLogs("2027-01-02", 1, { at }) });
  expect(parseBackup(text).cigaretteLogs[0].at).toBe("2027-01-02T04:30:00.000Z");
});

test("an instant with an hour of 25 is refused even where Date.parse accepts it, as in Hermes", () => {
  const parseSpy = jest.spyOn(Date, "parse").mockReturnValue(Date.UTC(2027, 0, 2));
  expect(["2027-01-02T23:59:00Z", "2027-01-02T25:61:00Z"].map(isInstant)).toEqual([true, false]);
  parseSpy.mockRestore();
});

function listPaths(value, path = []) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [[...path, key], ...listPaths(value[key], [...path, key])]);
}

test.each([backupVersion1, backupVersion2])(
  "a mutated version $version backup gives valid totals that export and restore again, or a named error",
  async (fullBackup) => {
    const app = await new TestApp().launchAt();
    const pathArbitrary = fc.constantFrom(...listPaths(fullBackup));
    const getAtPath = (root, path) => path.reduce((value, key) => value[key], root);
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      pathArbitrary.map((path) => getAtPath(fullBackup, path)),
      fc.constantFrom(
        undefined,
        null,
        0,
        -1,
        1e308,
        5e-324,
        "",
        "\0",
        "1900-01-01",
        "2199-12-31",
        "2199-12-31T23:00:00-12:00",
        "9999-01-01"
      )
    );
    const outcomeCounts = { restored: 0, refused: 0 };
    const property = fc.asyncProperty(pathArbitrary, valueArbitrary, async (path, value) => {
      const backup = JSON.parse(JSON.stringify(fullBackup));
      getAtPath(backup, path.slice(0, -1))[path.at(-1)] = value;
      try {
        await app.restoreJson(backup);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        outcomeCounts.refused++;
        return;
      }
      const { saved, spent, streakDays } = app.summary;
      expect([saved, spent, streakDays].every((figure) => Number.isInteger(figure) && figure >= 0)).toBe(true);
      expect((await app.restoreJson(await app.exportJson())).summary).toMatchObject({ saved, spent, streakDays });
      outcomeCounts.restored++;
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1100 });
    expect(Math.min(outcomeCounts.restored, outcomeCounts.refused)).toBeGreaterThan(100);
  }
);
