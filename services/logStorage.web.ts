import type { LogStorage } from "./types";

const STORAGE_KEY = "errors.log";

export const logStorage: LogStorage = {
  readText: () => localStorage.getItem(STORAGE_KEY) ?? "",
  writeText: (text) => localStorage.setItem(STORAGE_KEY, text),
  deleteText: () => localStorage.removeItem(STORAGE_KEY),
};
