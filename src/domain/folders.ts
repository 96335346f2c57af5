import {
  folderItem,
  itemsOf,
  withItems,
  withMoreItems,
  withoutApps,
  type Item,
  type Layout,
} from './items';
import type { Folder } from './types';

/**
 * Creates or updates a folder. Its apps leave wherever else the mode had them, and apps that it
 * gives up return to the mode, just after it.
 */
export function saveFolder(layout: Layout, draft: Omit<Folder, 'position'>): Layout {
  const folder = folderItem({ ...draft, name: draft.name.trim(), position: 0 });
  const isInside = (appId: string): boolean => draft.packageNames.includes(appId);
  const before = itemsOf(layout, draft.modeId);
  const items = withoutApps(before, isInside);
  if (items.some(({ id }) => id === draft.id)) {
    return withItems(layout, draft.modeId, unpack(items, draft.id, [folder]));
  }
  const firstTaken = before.findIndex((item) => !item.folder && isInside(item.id));
  items.splice(firstTaken < 0 ? items.length : firstTaken, 0, folder);
  return withMoreItems(layout, draft.modeId, items);
}

/** Every app stays in the mode, even where that passes what Home can show. */
export const deleteFolder = (layout: Layout, { id, modeId }: Folder): Layout =>
  withItems(layout, modeId, unpack(itemsOf(layout, modeId), id, []));

const unpack = (items: Item[], folderId: string, replacement: Item[]): Item[] =>
  items.flatMap((item) =>
    item.folder?.id === folderId
      ? [...replacement, ...item.folder.packageNames.map((id) => ({ id }))]
      : [item],
  );
