import type { GenericSchema } from 'valibot';

import { memberSchemas, singleSchemas } from '../domain/schema';
import type { StoredState } from '../domain/types';
import { openStorage, readValues, stage, stageRemoval } from './storage';

const SINGLES = Object.keys(singleSchemas) as (keyof typeof singleSchemas)[];
const COLLECTIONS = Object.keys(memberSchemas) as (keyof typeof memberSchemas)[];

/** What could not be read keeps its value from `defaults`. Rejects if storage will not open. */
export async function loadState(
  defaults: StoredState,
): Promise<{ state: StoredState; unreadable: string[] }> {
  const names = await openStorage();
  const membersOf = (collection: string): string[] =>
    names.filter((name) => name.startsWith(`${collection}:`));
  const { values, unreadable } = await readValues([
    ...Object.entries(singleSchemas),
    ...COLLECTIONS.flatMap((collection) =>
      membersOf(collection).map((name): [string, GenericSchema] => [
        name,
        memberSchemas[collection],
      ]),
    ),
  ]);

  const state: Record<string, unknown> = { ...defaults };
  for (const name of SINGLES) {
    if (values.has(name)) state[name] = values.get(name);
    // Defaults such as the day of the first run must not move with each start.
    else if (!unreadable.includes(name)) stage(name, defaults[name]);
  }
  for (const collection of COLLECTIONS) {
    state[collection] = Object.fromEntries(
      membersOf(collection)
        .filter((name) => values.has(name))
        .map((name) => [name.slice(collection.length + 1), values.get(name)]),
    );
  }
  return { state: state as StoredState, unreadable };
}

/** Queues just the keys whose values are new. */
export function stageChanges(next: StoredState, previous: StoredState): void {
  for (const name of SINGLES) if (next[name] !== previous[name]) stage(name, next[name]);
  for (const collection of COLLECTIONS) {
    const [after, before] = [next[collection], previous[collection]];
    if (after === before) continue;
    for (const id in after) if (after[id] !== before[id]) stage(`${collection}:${id}`, after[id]);
    for (const id in before) if (!after[id]) stageRemoval(`${collection}:${id}`);
  }
}
