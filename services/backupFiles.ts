import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { BackupFiles } from "./types";

const EXPORT_DIRECTORY_NAME = "exports";
/** The cache subdirectory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const backupFiles: BackupFiles = {
  async pickFile() {
    // No MIME filter: mail and messaging apps often label a JSON attachment application/octet-stream.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: async () => new TextDecoder().decode(await file.bytes()) };
  },

  async shareFile(fileName, text) {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async deleteCachedFiles() {
    [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].forEach(deleteCacheDirectory);
  },
};
