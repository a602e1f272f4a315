import { screen } from 'expo-router/testing-library';
import { createAppWithPet } from '@/__tests__/support/fixtures';
import {
  getControl,
  pressControl,
  renderDemo,
  renderRoute,
  returnToForeground,
} from '@/__tests__/support/screens';
import { createTestApp } from '@/__tests__/support/testApp';

it('opens the same data after a failed start is retried', async () => {
  const { app } = await createAppWithPet();
  app.device.setState({ storage: 'unreadable' });
  await renderRoute('/', app);

  app.device.setState({ storage: 'available' });
  await pressControl('Reintentar');

  expect(getControl('Mascotas: 1')).toBeOnTheScreen();
});

it.each(['/agenda', '/pets', '/reminders'])(
  'shows a failed query in %s as an error, not as an empty list',
  async (url) => {
    const { app } = await createAppWithPet();
    await app.driver.executeStatement('drop table pet_photos', []);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await renderRoute(url, app);

    expect(screen.getByText('No se pudo cargar')).toBeOnTheScreen();
  },
);

it('shows the banner when notifications are refused in onboarding', async () => {
  await renderRoute(
    '/',
    await createTestApp({ scenario: 'first-launch', notifications: 'denied' }),
  );

  await pressControl('Omitir');

  expect(screen.getByText(/Las notificaciones están desactivadas/)).toBeOnTheScreen();
});

it('removes the banner on return from the system settings', async () => {
  const app = await createTestApp({ notifications: 'denied' });
  await renderRoute('/', app);

  app.device.setState({ notifications: 'granted' });
  await returnToForeground();

  expect(screen.queryByText(/Las notificaciones están desactivadas/)).toBeNull();
});

it.each(['/reminders', '/appointments/toby_0'])(
  'opens %s from a notification that launched the app',
  async (route) => {
    await renderRoute(
      '/',
      await createTestApp({ scenario: 'demo', tappedNotificationRoute: route }),
    );

    expect(screen).toHavePathname(route);
  },
);

it('opens only the Today section from its count on the dashboard', async () => {
  await renderDemo('/');

  await pressControl('Vencen hoy: 3');

  expect(screen.getAllByTestId(/^reminders\./).map(({ props }) => props.testID)).toEqual(
    Array(3).fill('reminders.today.reminder'),
  );
});

it.each([
  '/pets/deleted',
  '/owners/deleted',
  '/appointments/deleted',
  '/treatments/deleted',
  '/unknown',
])('shows the not-found state at %s', async (url) => {
  await renderRoute(url, await createTestApp());

  expect(screen.getByText('Esto ya no existe')).toBeOnTheScreen();
});
