import { screen } from 'expo-router/testing-library';
import { createAppWithPet, insertReminderFixture } from '@/__tests__/support/fixtures';
import {
  fillFields,
  getControl,
  pressControl,
  renderDemo,
  renderRoute,
} from '@/__tests__/support/screens';
import { getLastMessageText } from '@/__tests__/support/testApp';
import { listActiveRemindersOfType } from '@/database/reminders';
import { treatmentTemplates } from '@/database/schema';
import { findTreatmentTemplate } from '@/database/treatmentTemplates';

async function openDemoTreatment() {
  const app = await renderDemo('/pets/mia');
  await pressControl('Tratamientos', 'tab');
  await pressControl(/^Otitis externa/);
  return app;
}

it('previews the reminders of a template with two medications', async () => {
  await renderDemo('/treatments/new?petId=bruno');

  await pressControl('Posoperatorio', 'radio');

  expect(screen.getByText('14 recordatorios y un seguimiento el 22 ene')).toBeOnTheScreen();
});

it('creates 2 reminders and says that 4 were left out, on Free with 1 active reminder', async () => {
  const { app, petId } = await createAppWithPet({ plan: 'free' });
  await insertReminderFixture(app, { petId });
  await renderRoute(`/treatments/new?petId=${petId}`, app);

  await fillFields({
    Diagnóstico: 'Otitis',
    Medicamento: 'Gotas',
    Dosis: '4 gotas',
    Cada: '12',
    Durante: '5',
  });
  await pressControl('Guardar tratamiento');

  expect(
    screen.getByText(/con 2 recordatorios nuevos\. Quedaron 4 recordatorios sin crear/),
  ).toBeOnTheScreen();
  expect(await app.runQuery(listActiveRemindersOfType, petId, 'medication')).toMatchObject([
    { dueDate: '2027-01-12' },
    { dueDate: '2027-01-13' },
  ]);
});

describe('detail', () => {
  it('edits the dose without bringing back the days that are done', async () => {
    const app = await openDemoTreatment();

    await pressControl('Editar tratamiento');
    await fillFields({ Dosis: '2 gotas' });
    await pressControl('Guardar tratamiento');

    expect(await app.runQuery(listActiveRemindersOfType, 'mia', 'medication')).toMatchObject(
      Array(5).fill({ title: 'Gotas óticas 2 gotas cada 12 h' }),
    );
  });

  it('suspends the treatment', async () => {
    const app = await openDemoTreatment();

    await pressControl('Suspender');
    await pressControl('Sí, suspender');

    expect(await app.runQuery(listActiveRemindersOfType, 'mia', 'medication')).toEqual([]);
  });

  it.each([
    ['Eliminar todo', 0],
    ['Solo el tratamiento', 5],
  ])('"%s" leaves %i medication reminders', async (answer, expectedCount) => {
    const app = await openDemoTreatment();

    await pressControl('Eliminar tratamiento');
    await pressControl(answer);

    expect(await app.runQuery(listActiveRemindersOfType, 'mia', 'medication')).toHaveLength(
      expectedCount,
    );
  });

  it('sends the medications by WhatsApp', async () => {
    const app = await openDemoTreatment();

    await pressControl('Enviar por WhatsApp');

    expect(getLastMessageText(app)).toContain('Gotas óticas 4 gotas cada 12 h durante 7 días');
  });

  it('saves it as a template', async () => {
    const app = await openDemoTreatment();

    await pressControl('Guardar como plantilla');
    await pressControl('Guardar plantilla');

    expect((await app.listRows(treatmentTemplates)).at(-1)).toMatchObject({
      name: 'Otitis externa',
      medications: [{ name: 'Gotas óticas' }],
    });
  });
});

describe('templates', () => {
  it('removes a medication from a template', async () => {
    await renderDemo('/treatment-templates');

    await pressControl(/^Posoperatorio/);
    await pressControl('Quitar');
    await pressControl('Guardar plantilla');

    expect(getControl('Posoperatorio, Analgésico 1 tableta cada 24 h')).toBeOnTheScreen();
  });

  it('deletes a template', async () => {
    const app = await renderDemo('/treatment-templates/otitis');

    await pressControl('Eliminar plantilla');
    await pressControl('Eliminar');

    expect(await app.runQuery(findTreatmentTemplate, 'otitis')).toBeNull();
  });
});
