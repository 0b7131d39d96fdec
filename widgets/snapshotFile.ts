import { File, Paths } from "expo-file-system";
import { toLocalDate } from "@/domain/calendar";
import { buildEmptyWidgetSnapshot } from "@/domain/widgetSnapshot";
import type { WidgetSnapshot } from "@/types/widget";

/** The Android widget task reads this file, so that it never opens the database. */
const FILE_NAME = "widget-snapshot.json";

export function writeSnapshot(snapshot: WidgetSnapshot): void {
  const file = new File(Paths.document, FILE_NAME);
  file.create({ overwrite: true });
  file.write(JSON.stringify(snapshot));
}

/** Resolves to the empty snapshot when none has been published. */
export async function readSnapshot(): Promise<WidgetSnapshot> {
  const file = new File(Paths.document, FILE_NAME);
  return file.exists
    ? (JSON.parse(await file.text()) as WidgetSnapshot)
    : buildEmptyWidgetSnapshot(toLocalDate(Date.now()));
}
