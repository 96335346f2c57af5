import { readBackup, unreadableBackup, writeBackup, type Backup } from '../domain/backup';
import { MAX_BACKUP_BYTES } from '../domain/limits';
import { appsNamedIn, forgetApps, setupOf } from '../domain/prefs';
import { Refusal } from '../domain/Refusal';
import { indexApps } from '../domain/search';
import { DAY, todayOf } from '../domain/time';
import { photoIdsIn, renamePhotos } from '../domain/wallpaper/choice';
import { CENTRED, type Size } from '../domain/wallpaper/geometry';
import { pickFile } from '../services/backupFiles';
import { device, newId, present } from '../services/device';
import {
  deletePhoto,
  discardTemporary,
  readPhotoBase64,
  temporaryFromBase64,
} from '../services/photoFiles';
import { cropToScreen, keep, type KeptPhoto } from '../services/photos';
import { scanApps } from './apps';
import { settleIfDue } from './modes';
import { usePhone } from './phone';
import { changeSetup } from './setup';
import { useStored } from './stored';
import { Telemetry } from './telemetry';
import { notify, useUi } from './ui';
import { adoptPhotos } from './wallpaper';

/** A backup's photos are screen-sized; this bounds the decoding of any that is not. */
const LARGEST_PHOTO = { width: 4096, height: 4096 };

export async function makeBackup(): Promise<{ name: string; text: string }> {
  const state = useStored.getState();
  const ids = photoIdsIn(state).filter((id) => usePhone.getState().photoSources.has(id));
  const photos = await Promise.all(
    ids.map(async (id) => ({ id, jpegBase64: await readPhotoBase64(id) })),
  );
  const setup = renamePhotos(state, new Map(ids.map((id) => [id, id])));
  const moment = present();
  return {
    name: `minimal-launcher-${todayOf(moment)}.json`,
    text: writeBackup({ setup, photos }, moment.now),
  };
}

async function fitPhoto(base64: string, screen: Size): Promise<KeptPhoto> {
  let uri;
  try {
    uri = temporaryFromBase64(newId(), base64);
    return await keep(await cropToScreen({ uri, ...LARGEST_PHOTO }, screen, CENTRED));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableBackup();
  } finally {
    if (uri) discardTemporary(uri);
  }
}

/** Fits each photo to this screen, under a new id. If one fails, none is kept. */
async function unpackPhotos(
  { setup, photos }: Backup,
  screen: Size,
): Promise<Map<string, KeptPhoto>> {
  const used = photoIdsIn(setup);
  const kept = new Map<string, KeptPhoto>();
  try {
    for (const { id, jpegBase64 } of photos) {
      if (used.includes(id)) kept.set(id, await fitPhoto(jpegBase64, screen));
    }
    return kept;
  } catch (error) {
    await Promise.allSettled([...kept.values()].map(({ id }) => deletePhoto(id)));
    throw error;
  }
}

/** Resolves to the number of apps skipped, or to undefined if the owner picks no file. */
export async function restoreBackup(
  screen: Size,
  onPicked: () => void,
): Promise<number | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  onPicked();
  if (file.size > MAX_BACKUP_BYTES) throw unreadableBackup();
  const backup = readBackup(await file.text());
  const apps = await device.listApps().catch(() => {
    throw new Refusal("The phone's apps couldn't be listed");
  });
  const kept = await unpackPhotos(backup, screen);

  const installed = new Set(apps.map(({ id }) => id));
  const isMissing = (appId: string): boolean => !installed.has(appId);
  const newIds = new Map([...kept].map(([oldId, { id }]) => [oldId, id]));
  const takenAt = device.now();
  usePhone.setState({ apps: indexApps(apps) });
  useUi.setState({ isUndoDismissed: false });
  // One change, so that storage takes the new setup and the snapshot together or not at all.
  changeSetup((state) => ({
    ...renamePhotos(forgetApps(backup.setup, isMissing), newIds),
    photos: adoptPhotos(state, [...kept.values()]),
    snapshot: { takenAt, expiresAt: takenAt + DAY, payload: setupOf(state) },
  }));
  Telemetry.track('restore');
  return [...appsNamedIn(backup.setup)].filter(isMissing).length;
}

export function undoRestore(): void {
  settleIfDue();
  const { snapshot } = useStored.getState();
  if (!snapshot) return;
  changeSetup(() => ({ ...snapshot.payload, snapshot: null }));
  notify('Your earlier setup is back.');
  // The snapshot may name an app that has been uninstalled since.
  void scanApps();
}
