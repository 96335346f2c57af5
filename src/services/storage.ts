import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const PREFIX = 'launcher:v1:';
/** Holds a change to several keys until all of it is written, which makes it all or nothing. */
const JOURNAL = `${PREFIX}journal`;
/** Takes the writes for a key that could not be read, so that the key itself stays untouched. */
const SPARE = '~spare';

const journalSchema = v.array(v.tuple([v.string(), v.nullable(v.string())]));

let keys = new Set<string>();
/** Texts that wait to be written, by key. Null deletes. */
let pending = new Map<string, string | null>();
/** Where a damaged name is written. Null means nowhere: its spare is damaged too. */
let detours = new Map<string, string | null>();
let journalOpen = false;
/** A change had nowhere to go, so no flush can claim to have saved everything. */
let hasLostWrite = false;
let writing: Promise<boolean> = Promise.resolve(true);

function parse<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text?: string | null,
): Value | undefined {
  try {
    return v.parse(schema, JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** Returns the stored names, and takes up any change that the last run left half written. */
export async function openStorage(): Promise<string[]> {
  await writing;
  const [allKeys, journal] = await Promise.all([
    AsyncStorage.getAllKeys(),
    AsyncStorage.getItem(JOURNAL),
  ]);
  pending = new Map(parse(journalSchema, journal));
  journalOpen = journal !== null;
  detours = new Map();
  hasLostWrite = false;
  keys = new Set(allKeys.filter((key) => key.startsWith(PREFIX) && key !== JOURNAL));
  pending.forEach((text, key) => (text === null ? keys.delete(key) : keys.add(key)));
  return storedNames();
}

export const storedNames = (): string[] => [
  ...new Set([...keys].map((key) => key.slice(PREFIX.length).replace(SPARE, ''))),
];

async function readTexts(wanted: string[]): Promise<Map<string, string | null>> {
  const stored = wanted.filter((key) => keys.has(key));
  const readOne = async (key: string): Promise<[string, string | null]> => [
    key,
    await AsyncStorage.getItem(key).catch(() => null),
  ];
  const unwritten = [...pending];
  // One unreadable row fails a whole batch, and must not cost the other rows.
  const pairs = await AsyncStorage.multiGet(stored).catch(() => Promise.all(stored.map(readOne)));
  return new Map([...pairs, ...unwritten]);
}

/** A name that was never stored is in neither result. */
export async function readValues(
  schemas: [name: string, schema: v.GenericSchema][],
): Promise<{ values: Map<string, unknown>; unreadable: string[] }> {
  const texts = await readTexts(
    schemas.flatMap(([name]) => [PREFIX + name, PREFIX + name + SPARE]),
  );
  const values = new Map<string, unknown>();
  const unreadable = [];
  for (const [name, schema] of schemas) {
    const [key, spare] = [PREFIX + name, PREFIX + name + SPARE];
    if (!keys.has(key)) continue;
    let value = parse(schema, texts.get(key));
    if (value === undefined) {
      value = parse(schema, texts.get(spare));
      detours.set(name, value === undefined && keys.has(spare) ? null : spare);
    }
    if (value === undefined) unreadable.push(name);
    else values.set(name, value);
  }
  return { values, unreadable };
}

/** Queues a value for the next `flush`. */
export function stage(name: string, value: unknown): void {
  const key = detours.has(name) ? detours.get(name) : PREFIX + name;
  hasLostWrite ||= !key;
  if (!key) return;
  keys.add(key);
  pending.set(key, JSON.stringify(value));
}

export function stageRemoval(name: string): void {
  detours.delete(name);
  for (const key of [PREFIX + name, PREFIX + name + SPARE]) {
    if (keys.delete(key)) pending.set(key, null);
  }
}

async function writePending(): Promise<void> {
  const batch = [...pending];
  if (batch.length > 1 || journalOpen) {
    journalOpen = true;
    await AsyncStorage.setItem(JOURNAL, JSON.stringify(batch));
  }
  const writes = batch.filter((pair): pair is [string, string] => pair[1] !== null);
  const removals = batch.filter(([, text]) => text === null).map(([key]) => key);
  if (removals.length > 0) await AsyncStorage.multiRemove(removals);
  if (writes.length > 0) await AsyncStorage.multiSet(writes);
  if (journalOpen) await AsyncStorage.removeItem(JOURNAL);
  journalOpen = false;
  for (const [key, text] of batch) if (pending.get(key) === text) pending.delete(key);
}

/** Writes all that is queued. After a failure it stays queued, and this resolves to false. */
export function flush(): Promise<boolean> {
  writing = writing.then(writePending).then(
    () => !hasLostWrite,
    () => false,
  );
  return writing;
}

export const isAllWritten = (): boolean => pending.size === 0;
