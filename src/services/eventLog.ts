import { MAX_EVENTS_PER_DAY } from '../domain/limits';
import { eventLogSchema } from '../domain/schema';
import type { Day } from '../domain/time';
import type { LoggedEvent } from '../domain/types';
import { readValues, stage, stageRemoval, storedNames } from './storage';

const nameOf = (day: Day): string => `events:${day}`;

/** The one day that is in memory. Nothing else of the log is ever read at start-up. */
let open: { day: Day; events: Promise<LoggedEvent[]> } | undefined;

async function readDay(day: Day): Promise<LoggedEvent[]> {
  const { values } = await readValues([[nameOf(day), eventLogSchema]]);
  return (values.get(nameOf(day)) ?? []) as LoggedEvent[];
}

export async function stageEvent(day: Day, event: LoggedEvent): Promise<void> {
  if (open?.day !== day) open = { day, events: readDay(day) };
  const events = await open.events;
  events.push(event);
  events.splice(0, events.length - MAX_EVENTS_PER_DAY);
  stage(nameOf(day), events);
}

/** The next event reads its day from storage again. */
export function closeLog(): void {
  open = undefined;
}

export function stageLogPruning(firstKept: Day): void {
  if (open && open.day < firstKept) closeLog();
  storedNames()
    .filter((name) => name.startsWith(nameOf('')) && name < nameOf(firstKept))
    .forEach(stageRemoval);
}
