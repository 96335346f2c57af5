import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, entries, get, set } from 'idb-keyval';

const photos = createStore('launcher', 'wallpapers');
const addresses = new Map<string, string>();

function addressOf(photoId: string, blob: Blob): string {
  if (!addresses.has(photoId)) addresses.set(photoId, URL.createObjectURL(blob));
  return addresses.get(photoId)!;
}

export async function listPhotos(): Promise<Map<string, string>> {
  const kept = await entries<string, Blob>(photos);
  return new Map(kept.map(([photoId, blob]) => [photoId, addressOf(photoId, blob)]));
}

export async function keepPhoto(photoId: string, temporaryUri: string): Promise<string> {
  const blob = await (await fetch(temporaryUri)).blob();
  await set(photoId, blob, photos);
  return addressOf(photoId, blob);
}

export async function deletePhoto(photoId: string): Promise<void> {
  await del(photoId, photos);
  URL.revokeObjectURL(addresses.get(photoId) ?? '');
  addresses.delete(photoId);
}

export async function readPhotoBase64(photoId: string): Promise<string> {
  const blob = await get<Blob>(photoId, photos);
  return fromByteArray(new Uint8Array(await blob!.arrayBuffer()));
}

export const temporaryFromBase64 = (_name: string, base64: string): string =>
  URL.createObjectURL(new Blob([toByteArray(base64) as Uint8Array<ArrayBuffer>]));

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);
