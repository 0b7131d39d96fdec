import { getDocumentAsync } from "expo-document-picker";
import type { BackupFiles } from "./types";

let exportUrl = "";

export const backupFiles: BackupFiles = {
  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.at(0);
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async shareFile(fileName, text) {
    URL.revokeObjectURL(exportUrl);
    exportUrl = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href: exportUrl, download: fileName }).click();
  },

  async deleteCachedFiles() {
    URL.revokeObjectURL(exportUrl);
  },
};
