import { insertAppointmentFixture, insertPetFixture } from '@/__tests__/support/fixtures';
import { createTestApp, getLastMessageText } from '@/__tests__/support/testApp';
import { findAppointment } from '@/database/appointments';
import { appointments } from '@/database/schema';
import { buildConfirmationDraft } from './messageDrafts';
import { sendMessage } from './sendMessage';

async function createAppWithDraft({ petName = 'Toby', ...options } = {}) {
  const app = await createTestApp(options);
  const appointmentId = await insertAppointmentFixture(app, {
    petId: await insertPetFixture(app, { name: petName }),
  });
  return { app, draft: buildConfirmationDraft(await app.runQuery(findAppointment, appointmentId)) };
}

it('passes a pet name with special characters unchanged', async () => {
  const { app, draft } = await createAppWithDraft({ petName: 'Tom & Jerry #1 {hora} $&' });

  await sendMessage(app, draft);

  expect(getLastMessageText(app)).toContain(
    'con Tom & Jerry #1 {hora} $& el martes 12 de enero a las 12:00',
  );
});

it('calls an unnamed practice "nuestra clínica"', async () => {
  const { app, draft } = await createAppWithDraft();

  await sendMessage(app, draft);

  expect(getLastMessageText(app)).toContain('en nuestra clínica');
});

it('sets confirmedAt once WhatsApp opens', async () => {
  const { app, draft } = await createAppWithDraft();

  await sendMessage(app, draft);

  expect(await app.listRows(appointments)).toMatchObject([{ confirmedAt: '2027-01-12T10:24' }]);
});

it('copies the text when opening fails', async () => {
  const { app, draft } = await createAppWithDraft();
  jest.spyOn(app.messenger, 'openUrl').mockRejectedValue(new Error('no activity found'));

  await sendMessage(app, draft);

  expect(app.device.getState().clipboardText).toContain('Toby');
});
