import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserHost } from './browser/createBrowserHost';
import { DevRoot } from './DevRoot';
import { createPhoneHost } from './phone/createPhoneHost';

const host = Platform.OS === 'web' ? createBrowserHost() : createPhoneHost();

function TrufaDevApp(): ReactElement {
  return <DevRoot host={host} />;
}

registerRootComponent(TrufaDevApp);
