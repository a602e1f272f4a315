import { screen } from 'expo-router/testing-library';
import {
  advanceTime,
  fillFields,
  getControl,
  pressControl,
  renderDemo,
} from '@/__tests__/support/screens';

async function askAssistant(switches = {}) {
  const app = await renderDemo('/treatments/new?petId=mia', switches);
  await pressControl('Sugerencia de IA');
  await fillFields({ Síntomas: 'Se rasca' });
  await pressControl('Pedir sugerencias');
  return app;
}

it('sends the five fields, filled from the pet', async () => {
  const app = await askAssistant();

  expect(app.device.getState().suggestionRequests).toEqual([
    { species: 'cat', breed: 'Siamés', ageYears: 2.2, weightKg: 3.8, symptoms: 'Se rasca' },
  ]);
});

it('copies the selected differential to the diagnosis', async () => {
  await askAssistant();

  await pressControl('Pólipo inflamatorio', 'radio');
  await pressControl('Copiar al diagnóstico');

  expect(screen.getByLabelText('Diagnóstico')).toHaveDisplayValue('Pólipo inflamatorio');
});

it.each([
  ['error', 'El asistente no respondió'],
  ['empty', 'Sin sugerencias'],
  ['delay', 'Consultando…'],
])('with ai=%s it says "%s"', async (ai, expectedText) => {
  await askAssistant({ ai });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers a retry after 20 seconds', async () => {
  await askAssistant({ ai: 'timeout' });

  await advanceTime(20_000);

  expect(getControl('Reintentar')).toBeOnTheScreen();
});

it('keeps the symptoms after a cancel and after closing', async () => {
  await askAssistant({ ai: 'timeout' });

  await pressControl('Cancelar');
  await pressControl('Cerrar');
  await pressControl('Sugerencia de IA');

  expect(screen.getByLabelText('Síntomas')).toHaveDisplayValue('Se rasca');
});

it('says when no server is configured', async () => {
  await renderDemo('/treatments/new?petId=mia', { ai: 'unconfigured' });

  await pressControl('Sugerencia de IA');

  expect(screen.getByText('Asistente no disponible')).toBeOnTheScreen();
});
