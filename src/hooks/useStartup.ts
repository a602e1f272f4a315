import { useMutation, useQueryClient, type MutationStatus } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { fontAssets } from '@/design/fontAssets';
import { logError } from '@/services/logError';
import { startApp } from '@/services/startApp';
import { syncClockStore } from '@/stores/clockStore';
import { buildSettingsQuery } from './settings';

interface Startup {
  status: MutationStatus;
  retry: () => void;
}

/** Loads everything that the first screen needs, behind the splash screen. */
export function useStartup(): Startup {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  const { status, mutate } = useMutation({
    mutationFn: async () => {
      const fontLoading = loadAsync(fontAssets).catch((error) => logError('loadFonts', error));
      try {
        await startApp(dependencies);
        await queryClient.fetchQuery(buildSettingsQuery(dependencies.database));
      } finally {
        await fontLoading;
      }
      syncClockStore(dependencies.clock);
    },
    onSettled: () => hideSplashScreen(),
  });

  useEffect(() => mutate(), [mutate]);

  return { status, retry: mutate };
}
