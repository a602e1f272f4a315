import type { Clock } from '@/dependencies/appDependencies';
import { parseLocalDate, type LocalDateTime } from '@/domain/dates';

export interface FakeClock extends Clock {
  /** The clock keeps running from `now`. Null returns it to the real time. */
  setNow(now: LocalDateTime | null): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getCurrentDate: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = now ? parseLocalDate(now).getTime() - Date.now() : 0;
    },
  };
}
