import * as v from 'valibot';

import { appsOf, itemsOf } from './items';
import { MAX_BACKUP_BYTES, MAX_HOME_ITEMS, MAX_WIDGETS_PER_MODE } from './limits';
import { setupOf } from './prefs';
import { Refusal } from './Refusal';
import { distinctBy, MODE_IDS, ownId, portableWidget, setupSchema } from './schema';
import type { Setup } from './types';
import { photoIdsIn } from './wallpaper/choice';
import { widgetsOf } from './widgets';

const SCHEMA_VERSION = 1;
export const UNREADABLE_BACKUP = "This backup can't be read";

const backupSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  ...setupSchema.entries,
  widgets: v.array(portableWidget),
  photos: v.array(v.object({ id: ownId, jpegBase64: v.string() })),
});

export interface Backup {
  setup: Setup;
  photos: v.InferOutput<typeof backupSchema>['photos'];
}

export function writeBackup({ setup, photos }: Backup, now: number): string {
  const file: v.InferOutput<typeof backupSchema> = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(now).toISOString(),
    ...setupOf(setup),
    widgets: setup.widgets.map((widget) => v.parse(portableWidget, widget)),
    photos,
  };
  return JSON.stringify(file, null, 2);
}

/** The rules that span several parts of a setup, which the launcher's own edits always keep. */
const holdsTogether = ({ setup, photos }: Backup): boolean =>
  distinctBy(setup.widgets, ({ id }) => id) &&
  distinctBy(photos, ({ id }) => id) &&
  photoIdsIn(setup).every((id) => photos.some((photo) => photo.id === id)) &&
  setup.folders.length <= MAX_HOME_ITEMS * MODE_IDS.length &&
  MODE_IDS.every(
    (modeId) =>
      itemsOf(setup, modeId).filter((item) => item.folder).length <= MAX_HOME_ITEMS &&
      widgetsOf(setup.widgets, modeId).length <= MAX_WIDGETS_PER_MODE &&
      distinctBy(appsOf(setup, modeId), (id) => id),
  );

export const unreadableBackup = (): Refusal => new Refusal(UNREADABLE_BACKUP);

/** Throws a Refusal for anything but a whole, valid backup of a version that we know. */
export function readBackup(text: string): Backup {
  // Some document providers report no size, so the text is held to the limit too.
  if (text.length > MAX_BACKUP_BYTES) throw unreadableBackup();
  let file;
  try {
    // trim() also takes off the byte-order mark that some editors add.
    file = v.parse(backupSchema, JSON.parse(text.trim()), { abortEarly: true });
  } catch {
    throw unreadableBackup();
  }
  const widgets = file.widgets.map((widget) => ({ ...widget, systemWidgetId: null }));
  const backup = { setup: setupOf({ ...file, widgets }), photos: file.photos };
  if (!holdsTogether(backup)) throw unreadableBackup();
  return backup;
}
