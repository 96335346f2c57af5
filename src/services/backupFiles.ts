import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const MIME_TYPE = 'application/json';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

/** Offers every file, since Android often mislabels JSON, and reads nothing yet. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  return assets?.[0] && new File(assets[0].uri);
}

export async function shareFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: MIME_TYPE });
}

/** Resolves to false if the owner picks no folder. */
export async function saveToFolder(name: string, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
    return undefined;
  });
  folder?.createFile(name, MIME_TYPE).write(text);
  return folder !== undefined;
}
