import { File, Paths } from "expo-file-system";
import type { LogStorage } from "./types";

/** The cache directory is left out of device backups. */
function getLogFile(): File {
  return new File(Paths.cache, "errors.log");
}

export const logStorage: LogStorage = {
  readText() {
    const file = getLogFile();
    return file.exists ? file.textSync() : "";
  },
  writeText: (text) => getLogFile().write(text),
  deleteText() {
    const file = getLogFile();
    if (file.exists) file.delete();
  },
};
