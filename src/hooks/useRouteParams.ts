import { useLocalSearchParams } from 'expo-router';
import type { LocalDate } from '@/domain/dates';
import { dateSchema } from '@/validation/fields';
import { useToday } from './useClock';

/** The `[id]` segment of the current route. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** The route's `petId` parameter. Empty when the user has yet to pick the pet. */
export function useRoutePetId(): string {
  return useLocalSearchParams<{ petId?: string }>().petId ?? '';
}

/** The route's `date` parameter. Today when it is missing, or when a deep link malforms it. */
export function useRouteDate(): LocalDate {
  const { date } = useLocalSearchParams();
  const today = useToday();
  return dateSchema.safeParse(date).data ?? today;
}
