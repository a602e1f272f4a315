import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import type { AppDependencies } from './dependencies/appDependencies';

interface AppRootProps {
  dependencies: AppDependencies;
  /** Replaces the URL that launched the app. */
  initialRoute?: string;
}

const routeContext = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ dependencies, initialRoute }: AppRootProps): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} location={initialRoute} />
    </AppProviders>
  );
}
