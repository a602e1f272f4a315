import { expect, test } from '@playwright/test';
import {
  downloadFile,
  fillField,
  getControl,
  openApp,
  pickFile,
  pressControl,
  swipeLeft,
} from './support/actions';

async function addPetWithOwner(page, { petName, country, phone }) {
  await pressControl(page, 'Nueva mascota');
  await fillField(page, 'Nombre', petName);
  await pressControl(page, 'Nuevo dueño');
  await fillField(page, 'Nombre y apellidos', 'Ana Muñoz');
  await pressControl(page, 'España (+34)');
  await pressControl(page, country, 'radio');
  await fillField(page, 'Teléfono', phone);
  await pressControl(page, 'Guardar dueño');
  await expect(getControl(page, 'Dueño: Ana Muñoz')).toBeVisible();
  await pressControl(page, 'Guardar mascota');
  await expect(getControl(page, petName, 'heading')).toBeVisible();
}

test('a first launch with no network books and attends an appointment that survives a reload', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await openApp(page, '/');
  await pressControl(page, 'network: offline');
  await pressControl(page, 'scenario: first-launch');
  for (const name of ['Continuar', 'Continuar', 'Empezar']) await pressControl(page, name);
  await addPetWithOwner(page, {
    petName: 'Trueno',
    country: 'España (+34)',
    phone: '612 34 56 78',
  });

  await pressControl(page, 'Nueva cita');
  await pressControl(page, 'Baño', 'checkbox');
  await pressControl(page, '11:00', 'radio');
  await pressControl(page, 'Agendar · mar 12, 11:00');
  await swipeLeft(page, page.getByTestId(/^agenda\.row/));
  await pressControl(page, 'Atendida');
  await expect(getControl(page, 'Deshacer')).toBeVisible();
  await page.reload();

  await expect(getControl(page, '11:00 · Trueno · Ana Muñoz · Baño · Atendida')).toBeVisible();
});

test('a vet in Mexico vaccinates a walk-in with no signal', async ({ page }) => {
  await openApp(page, '/?scenario=empty&network=offline');
  await addPetWithOwner(page, {
    petName: 'Solovino',
    country: 'México (+52)',
    phone: '044 222 123 4567',
  });

  await pressControl(page, 'Atender ahora');
  await pressControl(page, 'Vacunación', 'checkbox');
  await fillField(page, 'Peso', '14,5');
  await pressControl(page, 'Antirrábica');
  await pressControl(page, 'Guardar en el historial');

  await expect(getControl(page, 'Peso: 14.5 kg')).toBeVisible();
  await expect(getControl(page, 'Vacunas: Al día')).toBeVisible();
});

test('a groomer in Argentina totals a day of twelve dogs', async ({ page }) => {
  test.slow();
  const petNames = Array.from({ length: 12 }, (_, index) => `Pelusa${index + 10}`);
  await openApp(page, '/import?scenario=empty');
  await pickFile(
    page,
    'Elegir archivo',
    'perros.csv',
    ['Mascota;Cliente', ...petNames.map((name) => `${name};Sol`)].join('\n'),
  );
  await pressControl(page, 'Continuar');
  await pressControl(page, 'España (+34)');
  await pressControl(page, 'Argentina (+54)', 'radio');
  await pressControl(page, 'Importar 12 mascotas');
  await pressControl(page, 'Ver mascotas');

  for (const petName of petNames) {
    await fillField(page, 'Mascota, dueño o teléfono', petName);
    await pressControl(page, new RegExp(`^${petName}`));
    await pressControl(page, 'Atender ahora');
    await pressControl(page, 'Peluquería', 'checkbox');
    await fillField(page, 'Importe', '15.000');
    await pressControl(page, 'Guardar en el historial');
    await pressControl(page, 'Volver');
  }
  await pressControl(page, 'Agenda', 'tab');

  await expect(page.getByText('Total del día: $ 180.000')).toBeVisible();
});

test('an assistant in Spain imports a spreadsheet and restores it on a new phone', async ({
  page,
  browser,
}) => {
  await openApp(page, '/pets?scenario=empty');
  await pressControl(page, 'Importar desde Excel');
  await pickFile(
    page,
    'Elegir archivo',
    'clientes.csv',
    Buffer.from('PROPIETARIO;PACIENTE\nBegoña Peña;Niña', 'latin1'),
  );
  for (const name of ['Continuar', 'Importar 1 mascota', 'Ver mascotas'])
    await pressControl(page, name);
  await pressControl(page, 'Más', 'tab');
  await pressControl(page, /^Copia de seguridad/);
  const backup = await downloadFile(page, 'Hacer una copia');

  const newPhone = await browser.newPage();
  await openApp(newPhone, '/?scenario=first-launch');
  await pickFile(newPhone, 'Ya tengo una copia de seguridad', 'copia.zip', backup);
  await pressControl(newPhone, 'Restaurar');
  await pressControl(newPhone, 'Mascotas: 1');

  await expect(getControl(newPhone, 'Niña · Perro · Begoña Peña')).toBeVisible();
});

test('a tap on the week strip opens that day', async ({ page }) => {
  await openApp(page, '/agenda');

  await pressControl(page, /^domingo 17 de enero/);

  await expect(getControl(page, 'Día libre', 'heading')).toBeVisible();
});

test('a tap on a row of the agenda opens its appointment', async ({ page }) => {
  await openApp(page, '/agenda');

  await pressControl(page, /^10:30 · Toby · Lucía Herrera · Vacunación · Pendiente/);

  await expect(getControl(page, 'Marcar como atendida')).toBeVisible();
});

test('a list of 1,000 pets mounts a bounded number of rows while it pages', async ({ page }) => {
  await openApp(page, '/pets?scenario=medium');
  await page
    .getByTestId(/^pets\.row/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getControl(page, /^Chispa/)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await page.getByTestId(/^pets\.row/).count()).toBeLessThan(40);
});
