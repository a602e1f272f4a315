import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottiePlayerWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { createExpoSqlDriver } from '@/adapters/expoSqlDriver';
import { DEV_DATABASE_NAME, type DevHost } from '@dev/devHost';
import { devOptionsSchema, type DevOptions } from '@dev/devOptions';
import { createFakeDependencies } from '@dev/fakes/createFakeDependencies';
import { TextDateTimePicker } from '@dev/fakes/TextDateTimePicker';
import { createBrowserFileGateway } from './browserFileGateway';
import { BrowserLayout } from './BrowserLayout';
import { emulateBackButton } from './emulateBackButton';

const OPTIONS_KEY = 'trufa.devOptions';

/** Removes the dev parameters from the URL, so that a reload does not replace the data again. */
function takeUrlOptions(): DevOptions {
  const url = new URL(window.location.href);
  const options = devOptionsSchema.parse(Object.fromEntries(url.searchParams));
  for (const name of Object.keys(options)) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return options;
}

export function createBrowserHost(): DevHost {
  // The player would otherwise load its WebAssembly from a CDN.
  setWasmUrl(Asset.fromModule(lottiePlayerWasm).uri);
  emulateBackButton();

  const fakes = createFakeDependencies(createExpoSqlDriver(DEV_DATABASE_NAME));
  const initialOptions: DevOptions = {
    ...JSON.parse(sessionStorage.getItem(OPTIONS_KEY) ?? '{}'),
    ...takeUrlOptions(),
  };

  return {
    dependencies: {
      ...fakes,
      secureStorage: {
        getItem: async (key) => localStorage.getItem(key),
        setItem: async (key, value) => localStorage.setItem(key, value),
      },
      fileGateway: createBrowserFileGateway(fakes.fileGateway),
      DateTimePicker: TextDateTimePicker,
    },
    initialOptions,
    initialRoute: window.location.pathname + window.location.search,
    saveOptions: (options) =>
      sessionStorage.setItem(
        OPTIONS_KEY,
        JSON.stringify({ ...options, scenario: undefined, plan: undefined }),
      ),
    Layout: BrowserLayout,
  };
}
