import {
  useIsFetching,
  useIsMutating,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';
import type { Database } from '@/database/createDatabase';
import { getSettings, updateSettings } from '@/database/settings';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { Settings } from '@/domain/entities';
import { useWrite, type Mutation } from './useWrite';

export function buildSettingsQuery(database: Database): UseSuspenseQueryOptions<Settings> {
  return { queryKey: ['settings'], queryFn: () => database.runQuery(getSettings) };
}

/** Never suspends: startup loads the settings before the first screen renders. */
export function useSettings(): Settings {
  return useSuspenseQuery(buildSettingsQuery(useDependencies().database)).data;
}

/** True from the start of any write until `useSettings` reflects it. */
export function useAreSettingsPending(): boolean {
  const { queryKey } = buildSettingsQuery(useDependencies().database);
  return useIsMutating() + useIsFetching({ queryKey }) > 0;
}

export function useUpdateSettings(): Mutation<Partial<Settings>> {
  return useWrite(({ connection }, changes) => updateSettings(connection, changes));
}
