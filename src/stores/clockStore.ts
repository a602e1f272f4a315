import { create } from 'zustand';
import type { Clock } from '@/dependencies/appDependencies';
import { toLocalDateTime, type LocalDateTime } from '@/domain/dates';

interface ClockState {
  currentDate: Date;
  now: LocalDateTime;
}

function buildClockState(currentDate: Date): ClockState {
  return { currentDate, now: toLocalDateTime(currentDate) };
}

/** The time that the screens show. `syncClockStore` runs before the first of them renders. */
export const useClockStore = create<ClockState>(() => buildClockState(new Date(0)));

export function syncClockStore(clock: Clock): void {
  useClockStore.setState(buildClockState(clock.getCurrentDate()));
}
