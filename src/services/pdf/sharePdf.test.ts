import {
  buildTreatmentInput,
  createAppWithPet,
  insertAppointmentFixture,
  insertPetFixture,
} from '@/__tests__/support/fixtures';
import { createTestApp } from '@/__tests__/support/testApp';
import { updateSettings } from '@/database/settings';
import { sharePdf } from './sharePdf';

async function renderHtml(app, request) {
  await sharePdf(app, request);
  return new TextDecoder().decode(app.device.getState().sharedFiles[0].bytes);
}

it('escapes the text of a note', async () => {
  const { app, petId } = await createAppWithPet();
  await insertAppointmentFixture(app, { petId, notes: '<img src=x>' });

  expect(await renderHtml(app, { kind: 'history', petId })).toContain('&#60;img src=x&#62;');
});

it('leaves clinical notes out of the vaccination record', async () => {
  const app = await createTestApp({ scenario: 'demo' });

  const html = await renderHtml(app, { kind: 'vaccinations', petId: 'toby' });

  expect(html).toContain('Lote RB-1874');
  expect(html).not.toMatch(/Otitis|Se rasca/);
});

it('signs the instructions with the practitioner and the license number', async () => {
  const app = await createTestApp({ scenario: 'demo' });

  const html = await renderHtml(app, {
    kind: 'instructions',
    petId: 'toby',
    treatment: buildTreatmentInput({}),
  });

  expect(html).toMatch(/250 mg cada 12 h durante 5 días.*Firma.*Dra. Inés Carrasco.*28-4417/s);
});

it('shows the warning note', async () => {
  const app = await createTestApp({ scenario: 'demo' });

  expect(await renderHtml(app, { kind: 'history', petId: 'toby' })).toContain(
    'Alerta: Alergia a penicilina',
  );
});

it.each([
  ['MX', 'letter'],
  ['AR', 'a4'],
])('prints in region %s on %s paper', async (region, paperSize) => {
  const { app, petId } = await createAppWithPet();
  await app.runQuery(updateSettings, { region });
  const renderPdf = jest.spyOn(app.pdfRenderer, 'renderPdf');

  await sharePdf(app, { kind: 'history', petId });

  expect(renderPdf).toHaveBeenCalledWith(expect.any(String), paperSize);
});

it('keeps path characters out of the file name', async () => {
  const app = await createTestApp();

  await sharePdf(app, {
    kind: 'history',
    petId: await insertPetFixture(app, { name: '../Mía #1?' }),
  });

  expect(app.device.getState().sharedFiles[0].name).toBe('Historial-Mía-1-2027-01-12.pdf');
});
