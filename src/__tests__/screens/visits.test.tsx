import { screen } from 'expo-router/testing-library';
import {
  buildCareInput,
  createAppWithPet,
  insertAppointmentFixture,
} from '@/__tests__/support/fixtures';
import { fillFields, pressControl, renderDemo, renderRoute } from '@/__tests__/support/screens';
import { findLastAppointment, findRebooking } from '@/database/appointments';
import { appointments, careRecords, reminders } from '@/database/schema';
import { updateSettings } from '@/database/settings';
import { recordCare } from '@/services/careRecords';

async function attendFromAgenda(services, prepareApp = async () => undefined) {
  const { app, petId } = await createAppWithPet();
  const appointmentId = await insertAppointmentFixture(app, { petId, services });
  await prepareApp(app, petId);
  await renderRoute('/agenda', app);
  await pressControl('Atendida');
  return { app, appointmentId };
}

it('rebooks in four weeks with 3 taps after Attended', async () => {
  const { app, appointmentId } = await attendFromAgenda(['grooming']);

  await pressControl('Anotar visita');
  await pressControl('4 sem.', 'radio');
  await pressControl('Guardar en el historial');

  expect(await app.runQuery(findRebooking, appointmentId)).toMatchObject({
    start: '2027-02-09T12:00',
    services: ['grooming'],
  });
});

it('records a due booster, with the last lot and its next reminder, with 2 taps after Attended', async () => {
  const { app } = await attendFromAgenda(['vaccination'], (app, petId) =>
    app.runWrite(
      recordCare,
      buildCareInput({ petId, performedOn: '2026-01-20', lotNumber: 'RB-2291' }),
    ),
  );

  await pressControl('Anotar visita');
  await pressControl('Guardar en el historial');

  expect((await app.listRows(careRecords))[1]).toMatchObject({
    performedOn: '2027-01-12',
    lotNumber: 'RB-2291',
  });
  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-12' }]);
});

it('reads 15.000 as fifteen thousand in Argentina', async () => {
  const { app } = await attendFromAgenda(['grooming'], (app) =>
    app.runQuery(updateSettings, { region: 'AR' }),
  );

  await pressControl('Anotar visita');
  await fillFields({ Importe: '15.000' });
  await pressControl('Guardar en el historial');

  expect(await app.listRows(appointments)).toMatchObject([
    { priceMinorUnits: 1_500_000, isPaid: true },
  ]);
});

it('saves a walk-in with the suggested price as unpaid', async () => {
  const app = await renderDemo('/pets/rocky');

  await pressControl('Atender ahora');
  await pressControl('Usar 35 €');
  await pressControl('Pagado', 'checkbox');
  await pressControl('Guardar en el historial');

  expect(await app.runQuery(findLastAppointment, 'rocky')).toMatchObject({
    start: '2027-01-12T10:24',
    priceMinorUnits: 3500,
    isPaid: false,
  });
});

it('keeps its input while a treatment form opens above it', async () => {
  await attendFromAgenda(['consultation']);
  await pressControl('Anotar visita');
  await fillFields({ Peso: '12,4' });

  await pressControl('Tratamiento');
  await pressControl('Volver');

  expect(screen.getByLabelText('Peso')).toHaveDisplayValue('12,4');
});

it('asks before closing with input', async () => {
  await attendFromAgenda(['bath']);
  await pressControl('Anotar visita');
  await fillFields({ Peso: '12,4' });

  await pressControl('Cerrar');

  expect(screen.getByText('¿Descartar los cambios?')).toBeOnTheScreen();
});
