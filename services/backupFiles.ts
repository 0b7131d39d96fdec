import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { BackupFiles } from "./types";

const MIME_TYPE = "application/json";
const EXPORT_DIRECTORY_NAME = "exports";
/** The cache subdirectory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function createEmptyCacheDirectory(name: string): Directory {
  deleteCacheDirectory(name);
  const directory = new Directory(Paths.cache, name);
  directory.create();
  return directory;
}

async function saveFile(fileName: string, text: string): Promise<boolean> {
  try {
    (await Directory.pickDirectoryAsync()).createFile(fileName, MIME_TYPE).write(text);
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED") return false;
    throw error;
  }
}

export const backupFiles: BackupFiles = {
  async pickFile() {
    // iOS hands over a copy in the temporary directory, which a second copy in the cache would leave behind.
    const isTemporaryCopy = Platform.OS === "ios";
    // No MIME filter: mail and messaging apps often label a JSON attachment application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: !isTemporaryCopy });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    if (isTemporaryCopy) await file.move(createEmptyCacheDirectory(PICKER_DIRECTORY_NAME));
    return { byteCount: file.size, readText: async () => new TextDecoder().decode(await file.bytes()) };
  },

  async shareFile(fileName, text) {
    const file = new File(createEmptyCacheDirectory(EXPORT_DIRECTORY_NAME), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: "public.json" });
  },

  saveFile: Platform.OS === "android" ? saveFile : undefined,

  async deleteCachedFiles() {
    [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].forEach(deleteCacheDirectory);
  },
};
