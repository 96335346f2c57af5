import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './backupFiles';

export const pickFile = async (): Promise<PickedFile | undefined> =>
  (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;

/** A browser's share sheet and folder are both its downloads. */
export async function shareFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function saveToFolder(name: string, text: string): Promise<boolean> {
  await shareFile(name, text);
  return true;
}
