import { MAX_HOME_ITEMS } from './limits';
import { MODE_NAMES } from './modes';
import { Refusal } from './Refusal';
import type { Folder, Mode, ModeId, Setup } from './types';

export type Item = { id: string; folder?: Folder };

/** The part of a setup that says what each mode holds. */
export type Layout = Pick<Setup, 'modes' | 'folders'>;

/** The schema holds every setup to all six modes. */
export const modeOf = ({ modes }: Pick<Setup, 'modes'>, modeId: ModeId): Mode =>
  modes.find(({ id }) => id === modeId)!;

export const changeMode = (modes: Mode[], modeId: ModeId, change: Partial<Mode>): Mode[] =>
  modes.map((mode) => (mode.id === modeId ? { ...mode, ...change } : mode));

export const folderItem = (folder: Folder): Item => ({ id: folder.id, folder });

/** A mode's apps and folders in the owner's order, including any past the twelve on Home. */
export function itemsOf(layout: Layout, modeId: ModeId): Item[] {
  const items: Item[] = modeOf(layout, modeId).appIds.map((id) => ({ id }));
  layout.folders
    .filter((folder) => folder.modeId === modeId)
    .sort((a, b) => a.position - b.position)
    .forEach((folder) => items.splice(folder.position, 0, folderItem(folder)));
  return items;
}

export function withItems(layout: Layout, modeId: ModeId, items: Item[]): Layout {
  const appIds = items.filter((item) => !item.folder).map(({ id }) => id);
  return {
    modes: changeMode(layout.modes, modeId, { appIds }),
    folders: [
      ...layout.folders.filter((folder) => folder.modeId !== modeId),
      ...items.flatMap(({ folder }, position) => (folder ? [{ ...folder, position }] : [])),
    ],
  };
}

/** Every app that a mode offers, in folders or not. */
export const appsOf = (layout: Layout, modeId: ModeId): string[] =>
  itemsOf(layout, modeId).flatMap(({ id, folder }) => folder?.packageNames ?? [id]);

export const modesWith = (layout: Layout, appId: string): ModeId[] =>
  layout.modes.map(({ id }) => id).filter((id) => appsOf(layout, id).includes(appId));

export const withoutApps = (items: Item[], isDropped: (appId: string) => boolean): Item[] =>
  items.flatMap((item) => {
    if (!item.folder) return isDropped(item.id) ? [] : [item];
    const packageNames = item.folder.packageNames.filter((id) => !isDropped(id));
    return [folderItem({ ...item.folder, packageNames })];
  });

/** Like `withItems`, but refuses to grow a mode past what Home can show. */
export function withMoreItems(layout: Layout, modeId: ModeId, items: Item[]): Layout {
  if (items.length > Math.max(MAX_HOME_ITEMS, itemsOf(layout, modeId).length)) {
    throw new Refusal(
      `${MODE_NAMES[modeId]} is full: Home shows at most ${MAX_HOME_ITEMS} items. ` +
        'Remove one, or group some in a folder.',
    );
  }
  return withItems(layout, modeId, items);
}

export const addApp = (layout: Layout, modeId: ModeId, appId: string): Layout =>
  withMoreItems(layout, modeId, [
    ...itemsOf(layout, modeId),
    ...(appsOf(layout, modeId).includes(appId) ? [] : [{ id: appId }]),
  ]);

export const removeApp = (layout: Layout, modeId: ModeId, appId: string): Layout =>
  withItems(
    layout,
    modeId,
    withoutApps(itemsOf(layout, modeId), (id) => id === appId),
  );

export function removeEverywhere(layout: Layout, isDropped: (appId: string) => boolean): Layout {
  let next: Layout = { modes: layout.modes, folders: layout.folders };
  for (const { id } of layout.modes) {
    if (appsOf(next, id).some(isDropped)) {
      next = withItems(next, id, withoutApps(itemsOf(next, id), isDropped));
    }
  }
  return next;
}

export function moveItem(layout: Layout, modeId: ModeId, from: number, to: number): Layout {
  const items = itemsOf(layout, modeId);
  items.splice(Math.max(0, to), 0, ...items.splice(from, 1));
  return withItems(layout, modeId, items);
}
