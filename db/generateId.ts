import type { SqlExecutor } from "./database";

/** Returns 128 random bits as hex. They come from SQLite because Hermes has no `crypto`. */
export async function generateId(executor: SqlExecutor): Promise<string> {
  return (await executor.queryRows<{ id: string }>("SELECT lower(hex(randomblob(16))) AS id"))[0].id;
}
