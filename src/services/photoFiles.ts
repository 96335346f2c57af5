import { Directory, File, Paths } from 'expo-file-system';

const EXTENSION = '.jpg';

const folder = (): Directory => new Directory(Paths.document, 'wallpapers');
const fileOf = (photoId: string): File => new File(folder(), photoId + EXTENSION);

/** The address to draw each kept photo from, by its id. */
export async function listPhotos(): Promise<Map<string, string>> {
  const files = folder().exists ? folder().list() : [];
  return new Map(files.map((file) => [file.name.replace(EXTENSION, ''), file.uri]));
}

/** Copies a temporary file into app storage, and returns the address to draw it from. */
export async function keepPhoto(photoId: string, temporaryUri: string): Promise<string> {
  folder().create({ idempotent: true });
  await new File(temporaryUri).copy(fileOf(photoId));
  return fileOf(photoId).uri;
}

export async function deletePhoto(photoId: string): Promise<void> {
  if (fileOf(photoId).exists) fileOf(photoId).delete();
}

export const readPhotoBase64 = (photoId: string): Promise<string> => fileOf(photoId).base64();

export function temporaryFromBase64(name: string, base64: string): string {
  const file = new File(Paths.cache, name + EXTENSION);
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
