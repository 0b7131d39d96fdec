import type { LocalDate, ProfileRevision, SmokingHabit } from "@/types/model";

type RevisionValues = Partial<Omit<ProfileRevision, "effectiveDate">>;

export function findRevision(revisions: ProfileRevision[], date: LocalDate): ProfileRevision {
  let index = revisions.length - 1;
  while (index > 0 && revisions[index].effectiveDate > date) index--;
  return revisions[index];
}

/** Writes `values` to the revision in force on `date` and to every later one. */
export function editRevisions(
  revisions: ProfileRevision[],
  date: LocalDate,
  values: RevisionValues
): ProfileRevision[] {
  const { effectiveDate } = findRevision(revisions, date);
  return revisions.map((revision) => (revision.effectiveDate >= effectiveDate ? { ...revision, ...values } : revision));
}

/** Applies `values` from `date` on, adding a revision unless `date` is on or before the first day of its own. */
export function reviseFromDate(
  revisions: ProfileRevision[],
  date: LocalDate,
  values: RevisionValues
): ProfileRevision[] {
  const current = findRevision(revisions, date);
  const nextRevisions = [...revisions];
  if (current.effectiveDate < date) {
    nextRevisions.splice(revisions.indexOf(current) + 1, 0, { ...current, effectiveDate: date });
  }
  return editRevisions(nextRevisions, date, values);
}

/** Returns the habit values of `next` that differ from those of `current`. */
export function getChangedHabitValues(current: SmokingHabit, next: SmokingHabit): Partial<SmokingHabit> {
  const values: Partial<SmokingHabit> = {};
  for (const field of ["baselinePerDay", "perPack", "packPrice"] as const) {
    if (next[field] !== current[field]) values[field] = next[field];
  }
  return values;
}

/** Returns the target that applies from tomorrow on. */
export function getLatestTarget(revisions: ProfileRevision[]): number | null {
  return revisions[revisions.length - 1].dailyTarget;
}
