import { notificationAsync } from 'expo-haptics';
import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  fillFields,
  getControl,
  pickDate,
  pressControl,
  renderDemo,
  waitUntilIdle,
} from '@/__tests__/support/screens';
import { findAppointment, findLastAppointment } from '@/database/appointments';
import { getAppointmentOutcome } from '@/domain/appointments';

it('books a returning pet from the dashboard in 5 taps, with its last services and duration', async () => {
  const app = await renderDemo('/');

  await pressControl('Nueva cita');
  await fillFields({ 'Mascota, dueño o teléfono': 'luna' });
  await pressControl(/^Luna/);
  await pressControl(/^jueves 14 de enero/);
  await pressControl('11:00', 'radio');
  await pressControl('Agendar · jue 14, 11:00');

  expect(await app.runQuery(findLastAppointment, 'luna')).toMatchObject({
    start: '2027-01-14T11:00',
    services: ['bath', 'grooming'],
    durationMin: 45,
  });
});

it('creates a pet in place and selects it', async () => {
  await renderDemo('/appointments/new');

  await fillFields({ 'Mascota, dueño o teléfono': 'trueno' });
  await pressControl('Nueva mascota');
  await pressControl(/^Dueño/);
  await pressControl(/^Andrés Muñoz/);
  await pressControl('Guardar mascota');

  expect(screen).toHavePathname('/appointments/new');
  expect(screen.getByText('Trueno')).toBeOnTheScreen();
});

describe('an overlap', () => {
  it('names the other appointment', async () => {
    await renderDemo('/appointments/new?petId=max&time=12:00');

    expect(screen.getByText(/Coincide con Mía \(12:00–12:30\)/)).toBeOnTheScreen();
  });

  it('still saves', async () => {
    await renderDemo('/appointments/new?petId=max&time=12:00');

    await pressControl(/^Agendar ·/);

    expect(getControl(/^12:00 · Max/)).toBeOnTheScreen();
  });
});

describe('agenda', () => {
  it('starts a form at the time of a free gap', async () => {
    await renderDemo('/agenda');

    await pressControl('Agendar a las 11:00');

    expect(screen).toHaveSearchParams({ date: '2027-01-12', time: '11:00' });
  });

  it('moves to the next week on a swipe', async () => {
    await renderDemo('/agenda');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('swipePager'), [
        { translationX: -20 },
        { translationX: -120 },
      ]),
    );
    await waitUntilIdle();

    expect(getControl(/^martes 19 de enero/)).toBeSelected();
  });

  it('goes to the date chosen in the picker', async () => {
    await renderDemo('/agenda');

    await pickDate(/elegir fecha/, '2027-02-09');

    expect(getControl(/^10:00 · Toby/)).toBeOnTheScreen();
  });

  it('lists a past pending appointment first, flagged', async () => {
    await renderDemo('/agenda');

    await pressControl(/^Pendientes/, 'radio');

    expect(screen.getAllByTestId(/^agenda\.row/)[0]).toHaveTextContent(/Copito.*Sin cerrar/);
  });

  it('shows the total of the day', async () => {
    await renderDemo('/agenda');

    expect(screen.getByText('Total del día: 77 €')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it.each([
    ['Marcar como atendida', 'attended'],
    ['Cancelar cita', 'cancelled'],
    ['No vino', 'noShow'],
  ])('"%s" gives the outcome %s', async (buttonName, outcome) => {
    const app = await renderDemo('/appointments/toby_0');

    await pressControl(buttonName);

    expect(getAppointmentOutcome(await app.runQuery(findAppointment, 'toby_0'))).toBe(outcome);
  });

  it('plays a haptic on Attended', async () => {
    await renderDemo('/appointments/toby_0');
    notificationAsync.mockClear();

    await pressControl('Marcar como atendida');

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('restores the original attendedAt when a revert is undone', async () => {
    const app = await renderDemo('/appointments/luna_0');

    await pressControl('Volver a pendiente');
    await pressControl('Deshacer');

    expect(await app.runQuery(findAppointment, 'luna_0')).toMatchObject({
      status: 'attended',
      attendedAt: '2027-01-12T09:30',
    });
  });

  it('moves the appointment, and its alert, to any other time', async () => {
    const app = await renderDemo('/appointments/mia_0');

    await pressControl('Editar cita');
    await pressControl('Otra hora');
    await fillFields({ 'HH:MM': '21:10' });
    await pressControl('Aceptar');
    await pressControl('Guardar cambios');

    expect(app.device.getState().scheduledNotifications).toContainEqual(
      expect.objectContaining({ route: '/appointments/mia_0', triggerAt: '2027-01-12T20:10' }),
    );
  });

  it('refuses a duration above 480 minutes', async () => {
    await renderDemo('/appointments/mia_0/edit');

    await pressControl('Otra', 'radio');
    await fillFields({ 'Duración en minutos': '500' });
    await pressControl('Guardar cambios');

    expect(screen.getByText('Entre 15 y 480')).toBeOnTheScreen();
  });

  it('deletes after confirmation', async () => {
    const app = await renderDemo('/appointments/mia_0');

    await pressControl('Eliminar cita');
    await pressControl('Eliminar');

    expect(await app.runQuery(findAppointment, 'mia_0')).toBeNull();
  });
});
