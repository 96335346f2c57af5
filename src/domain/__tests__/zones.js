import { HOUR } from '../time';

/** A zone that starts at an offset in hours, and takes each new one at a UTC instant. */
export function zoneOf(first, changes = {}) {
  const steps = Object.entries(changes).map(([at, hours]) => [Date.parse(at), hours]);
  return (instant) => (steps.findLast(([at]) => at <= instant)?.[1] ?? first) * HOUR;
}

export const berlin = zoneOf(1, { '2026-03-29T01:00Z': 2, '2026-10-25T01:00Z': 1 });
/** Skips a midnight in March and repeats one in November. */
export const havana = zoneOf(-5, { '2026-03-08T05:00Z': -4, '2026-11-01T05:00Z': -5 });
