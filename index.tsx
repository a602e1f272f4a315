import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createDeviceDependencies } from '@/adapters/createDeviceDependencies';
import { AppRoot } from '@/AppRoot';

const dependencies = createDeviceDependencies();

function TrufaApp(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(TrufaApp);
