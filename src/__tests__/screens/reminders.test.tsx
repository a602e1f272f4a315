import { fireEvent, screen, within } from 'expo-router/testing-library';
import {
  buildMedication,
  createAppWithPet,
  insertReminderFixture,
  insertTreatmentFixture,
} from '@/__tests__/support/fixtures';
import {
  advanceTime,
  fillFields,
  getControl,
  pressControl,
  renderDemo,
  renderRoute,
  waitUntilIdle,
} from '@/__tests__/support/screens';
import { reminders } from '@/database/schema';

it("moves today's reminder to Overdue when the app stays open past midnight", async () => {
  const { app, petId } = await createAppWithPet({ now: '2027-01-12T23:59' });
  await insertReminderFixture(app, { petId });
  await renderRoute('/reminders', app);

  await advanceTime(60_000);
  await waitUntilIdle();

  expect(screen.getByTestId('reminders.overdue.reminder')).toHaveTextContent(/Ayer/);
});

it('counts the overdue reminders on the tab', async () => {
  await renderDemo('/');

  expect(getControl('Recordatorios, 2 vencidos', 'tab')).toBeOnTheScreen();
});

it('ignores the second tap of a double tap, although the list has already refreshed', async () => {
  const { app, petId } = await createAppWithPet();
  await insertReminderFixture(app, { petId, dueDate: '2027-01-20' });
  await renderRoute('/reminders', app);

  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    fireEvent.press(getControl('Hecho: Antirrábica, Toby'));
    await advanceTime(200);
  }

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-20' }]);
});

it('undoes Done from the toast', async () => {
  await renderDemo('/reminders');

  await pressControl('Hecho: Antirrábica, Rocky');
  await pressControl('Deshacer');

  expect(screen.getByText('Vencidos · 2')).toBeOnTheScreen();
});

describe('a drug every 48 h for 6 days', () => {
  async function listRestDayRows() {
    const { app, petId } = await createAppWithPet();
    await insertTreatmentFixture(app, {
      petId,
      medications: [buildMedication({ frequencyHours: 48, durationDays: 6 })],
    });
    await renderRoute('/reminders', app);
    return screen
      .getAllByTestId(/^reminders\./)
      .map(within)
      .filter((row) => row.queryByText('Día sin dosis'));
  }

  it('reads "Día sin dosis" on days 2, 4 and 6', async () => {
    const rows = await listRestDayRows();

    expect(rows.map((row) => row.getByText(/Día \d de 6/).props.children.slice(-10))).toEqual([
      'Día 2 de 6',
      'Día 4 de 6',
      'Día 6 de 6',
    ]);
  });

  it('cannot send a day without a dose to the owner', async () => {
    const [row] = await listRestDayRows();

    expect(row.getByRole('button', { name: /^WhatsApp/ })).toBeDisabled();
  });
});

describe('ten overdue days of one treatment', () => {
  async function renderOverdueTreatment() {
    const { app, petId } = await createAppWithPet();
    await insertTreatmentFixture(app, {
      petId,
      startDate: '2027-01-02',
      medications: [buildMedication({ durationDays: 10 })],
    });
    await renderRoute('/reminders?section=overdue', app);
  }

  it('expand from one row', async () => {
    await renderOverdueTreatment();

    await pressControl(/^Otitis, Toby · 10 recordatorios/);

    expect(screen.getAllByTestId('reminders.overdue.reminder')).toHaveLength(10);
  });

  it('are all marked done with one tap', async () => {
    await renderOverdueTreatment();

    await pressControl('Marcar todos como hechos');

    expect(screen.getByText('Nada vencido')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('suggests the title and the interval of the selected type', async () => {
    const { app, petId } = await createAppWithPet();
    await renderRoute(`/reminders/new?petId=${petId}`, app);

    await pressControl('Desparasitación', 'radio');
    await pressControl('Guardar recordatorio');

    expect(await app.listRows(reminders)).toMatchObject([
      { title: 'Desparasitación', intervalDays: 90 },
    ]);
  });

  it('keeps a typed title when the type changes', async () => {
    await renderDemo('/reminders/new?petId=toby');

    await fillFields({ Título: 'Pipeta' });
    await pressControl('Desparasitación', 'radio');

    expect(screen.getByLabelText('Título')).toHaveDisplayValue('Pipeta');
  });

  it("deletes a reminder from the pet's tab", async () => {
    await renderDemo('/pets/rocky');

    await pressControl('Vacunas: Vencidas');
    await pressControl('Editar: Antirrábica, Rocky');
    await pressControl('Eliminar recordatorio');
    await pressControl('Eliminar');

    expect(screen.getByText('Sin recordatorios')).toBeOnTheScreen();
  });
});

describe('"+ Vacuna"', () => {
  it('leaves one reminder, a year after the dose', async () => {
    const { app, petId } = await createAppWithPet({ now: '2027-01-09T10:00' });
    await insertReminderFixture(app, { petId, dueDate: '2027-01-20' });
    await renderRoute(`/pets/${petId}`, app);

    await pressControl('Anotar vacuna');
    await pressControl('Antirrábica');
    await pressControl('Guardar en el historial');

    expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-09' }]);
  });

  it('offers the last lot of the chosen title', async () => {
    await renderDemo('/care-records/new?petId=luna');

    await pressControl('Antirrábica');
    await pressControl('Usar RB-2291');

    expect(screen.getByLabelText('Lote')).toHaveDisplayValue('RB-2291');
  });

  it('suggests 90 days for a deworming', async () => {
    await renderDemo('/care-records/new?petId=luna');

    await pressControl('Desparasitación', 'radio');

    expect(getControl('90 días', 'radio')).toBeChecked();
  });

  it('deletes a record from the history', async () => {
    await renderDemo('/pets/canela');

    await pressControl(/^Antirrábica/);
    await pressControl('Eliminar registro');
    await pressControl('Eliminar');

    expect(getControl('Vacunas: Sin datos')).toBeOnTheScreen();
  });
});
