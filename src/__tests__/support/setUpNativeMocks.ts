import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

// expo-router's test library installs this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Beside Node's `Buffer` this library assumes Node's `TextDecoder`. Hermes has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});

// react-native-modal reads `InteractionManager`, which logs a deprecation notice on first access.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void jest.requireActual('react-native').InteractionManager;
warnSpy.mockRestore();

configure({ asyncUtilTimeout: 5000 });
