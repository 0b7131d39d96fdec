import { getInitialLogValues } from "../logLink";

const NOW = "2027-01-04T14:00:00.000Z";

test.each([
  [{ at: "2027-01-03T23:40:12.000Z" }, { date: "2027-01-03", time: "23:40" }],
  [{ at: "2027-01-04T15:30:00+02:00" }, { date: "2027-01-04", time: "13:30" }],
  [{ at: "2027-01-04T14:00:01Z" }, null],
  [{ at: "2027-01-03T25:61:00Z" }, null],
  [{ at: ["2027-01-03T10:00:00Z", "2027-01-02T10:00:00Z"] }, null],
  [{ date: "2027-01-02" }, { date: "2027-01-02", time: "14:00" }],
  [{ date: "2027-01-04" }, null],
  [{ date: "2026-02-30" }, null],
])("the parameters %j prefill the time %j", (params, expected) => {
  expect(getInitialLogValues(params, NOW).dateTime).toEqual(expected);
});

test.each([
  ["coffee", null, "coffee"],
  ["coffee", "stress", "stress"],
  ["constructor", null, null],
])("the trigger parameter %s on an entry with %s gives %s", (trigger, storedTrigger, expected) => {
  expect(getInitialLogValues({ trigger }, NOW, { trigger: storedTrigger }).trigger).toBe(expected);
});
