import type { SqlExecutor } from "./database";

/** 128 random bits as hex. They come from SQLite because Hermes has no `crypto`. */
export const NEW_ID_SQL = "lower(hex(randomblob(16)))";

export async function generateId(executor: SqlExecutor): Promise<string> {
  return (await executor.queryRows<{ id: string }>(`SELECT ${NEW_ID_SQL} AS id`))[0].id;
}
