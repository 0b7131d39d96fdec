import { generateSampleBackup, SAMPLE_PRESETS } from "@/dev/sampleData";
import { serializeBackup } from "@/domain/backupFile";
import { buildCompletedShield, buildLogs } from "@/test/builders";

export const NOW = "2027-01-14T15:04:00.000Z";

export function buildSample(presetName, overrides = {}) {
  const sample = generateSampleBackup(SAMPLE_PRESETS[presetName], NOW);
  const reachedAt = presetName === "Contemplator" ? null : "2027-01-05T08:00:00.000Z";
  Object.assign(sample.savingsGoals[0], { reachedAt, celebratedAt: reachedAt });
  return JSON.parse(serializeBackup({ ...sample, ...overrides }, NOW));
}

export async function launchSample(app, backup) {
  await app.launchWithBackup(backup, NOW);
  await app.page.clock.fastForward(5000);
}

export function launchQuitter(app) {
  return launchSample(
    app,
    buildSample("Quitter", {
      cigaretteLogs: buildLogs("2027-01-09", 1, { trigger: "social", note: "Outside after the match" }),
      shieldAttempts: [buildCompletedShield("2027-01-09")],
    })
  );
}
