import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { AppProviders } from '@/AppProviders';
import { TextDateTimePicker } from '@dev/fakes/TextDateTimePicker';
import { createTestApp } from './testApp';

/** Lets queries, navigation and short animations finish. */
export function advanceTime(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each step of a chain of dependent queries needs a render of its own. */
export async function waitUntilIdle() {
  for (let step = 0; step < 5; step += 1) await advanceTime(100);
}

/** Renders the real routes over the app's database and fakes. */
export async function renderRoute(url, app) {
  const dependencies = { DateTimePicker: TextDateTimePicker, ...app };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await waitUntilIdle();
}

export async function renderDemo(url, options = {}) {
  const app = await createTestApp({ scenario: 'demo', ...options });
  await renderRoute(url, app);
  return app;
}

/** The last match, because a sheet or a dialog comes after the screen that it covers. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function pressControl(name, role = 'button') {
  await act(async () => {
    fireEvent.press(getControl(name, role));
  });
  await waitUntilIdle();
}

export async function pressTwice(name) {
  const control = getControl(name);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await waitUntilIdle();
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => {
      fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
    });
  }
  await waitUntilIdle();
}

export async function pickDate(buttonName, date) {
  await pressControl(buttonName);
  await fillFields({ 'AAAA-MM-DD': date });
  await pressControl('Aceptar');
}

export async function returnToForeground() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await waitUntilIdle();
}

const appStateListeners = new Set();

AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

// `renderRouter` turns fake timers on, and the next test's set-up needs real ones.
afterEach(() => {
  jest.useRealTimers();
});
