import { buildMonthGrid } from "../monthCalendar";

test.each([
  ["2027-01-01", 1, 31, 4, "2026-12-01", "2027-02-01"],
  ["2027-01-01", 0, 31, 5, "2026-12-01", "2027-02-01"],
  ["2027-01-01", 6, 31, 6, "2026-12-01", "2027-02-01"],
  ["2027-02-01", 1, 28, 0, "2027-01-01", "2027-03-01"],
  ["2028-02-01", 1, 29, 1, "2028-01-01", "2028-03-01"],
])(
  "the month of %s with first weekday %i has %i dates from column %i",
  (month, firstWeekday, dateCount, firstColumn, previousMonth, nextMonth) => {
    const grid = buildMonthGrid(month, firstWeekday);
    expect(grid.dates).toHaveLength(dateCount);
    expect(grid).toMatchObject({ firstColumn, previousMonth, nextMonth });
  }
);
