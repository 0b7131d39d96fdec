import { toMajorUnits } from "@/domain/money";
import cases from "@/test/fixtures/rules.json";
import { launchWithBackup } from "@/test/TestApp";

test.each(cases)("$name", async ({ timeZone, now, backup, expected }) => {
  globalThis.setTimeZone(timeZone);
  const { summary, goalFunding } = (await launchWithBackup(backup, now)).data;
  const goals = backup.savingsGoals.map(({ id, name }) => {
    const { status, percent, estimate } = goalFunding.goals.find(({ goal }) => goal.id === id);
    return { name, status, percent, estimatedDate: estimate?.date ?? null };
  });
  expect({
    ...summary,
    todayStatus: summary.today.status,
    todayCount: summary.today.count,
    savedAmount: toMajorUnits(summary.saved, summary.currency),
    spentAmount: toMajorUnits(summary.spent, summary.currency),
    goals,
  }).toMatchObject(expected);
});
