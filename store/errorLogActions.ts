import type { AppContext } from "./appContext";

export function shareErrorLog({ services: { backupFiles, logger } }: AppContext): Promise<void> {
  return backupFiles.shareFile("unlit-errors.json", JSON.stringify(logger.readLog(), null, 2));
}
