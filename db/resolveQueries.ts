/** Waits for every query before it rejects, so that the caller never rolls back or closes with a statement open. */
export async function resolveQueries<Results extends object>(queries: {
  [Name in keyof Results]: Promise<Results[Name]>;
}): Promise<Results> {
  const entries = Object.entries(queries).map(async ([name, query]) => [name, await query]);
  await Promise.allSettled(entries);
  return Object.fromEntries(await Promise.all(entries));
}
