import { useEffect } from 'react';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { getDatePart, MINUTE_MS, type LocalDate, type LocalDateTime } from '@/domain/dates';
import { syncClockStore, useClockStore } from '@/stores/clockStore';
import { useForegroundEffect } from './useForegroundEffect';

export function useNow(): LocalDateTime {
  return useClockStore((state) => state.now);
}

export function useToday(): LocalDate {
  return useClockStore((state) => getDatePart(state.now));
}

/** Advances `useNow` and `useToday` on each minute and on return to the foreground. */
export function useClockSync(): void {
  const { clock } = useDependencies();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleSync(): void {
      timer = setTimeout(
        () => {
          syncClockStore(clock);
          scheduleSync();
        },
        MINUTE_MS - (clock.getCurrentDate().getTime() % MINUTE_MS),
      );
    }
    scheduleSync();
    return () => clearTimeout(timer);
  }, [clock]);

  useForegroundEffect(() => syncClockStore(clock));
}
