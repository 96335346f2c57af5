import { dayOf, type Day } from '../domain/time';
import { device } from '../services/device';
import { useClock } from '../store/clock';

/** The present instant. The caller renders again whenever the minute turns over. */
export function useNow(): number {
  useClock(({ wall }) => wall);
  return device.now();
}

export const useToday = (): Day => useClock(({ wall }) => dayOf(wall, () => 0));
