import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Picture } from './bitmaps';

/** Resolves to undefined if the owner cancels. Full quality copies the file without decoding it. */
export const pickPhoto = async (): Promise<Picture | undefined> =>
  (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0];

/** The answer of a picker that was open when Android ended the launcher. */
export async function takeUnclaimedPhoto(): Promise<Picture | undefined> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}
