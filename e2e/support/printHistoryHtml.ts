import { insertAppointmentFixture, repeatInsert } from '@/__tests__/support/fixtures';
import { createTestApp, TODAY } from '@/__tests__/support/testApp';
import { addDaysToLocalDate } from '@/domain/dates';
import { sharePdf } from '@/services/pdf/sharePdf';

// Prints the HTML that the app hands to the phone's PDF renderer, for a pet with 120 more visits.

async function printHistoryHtml() {
  const app = await createTestApp({ scenario: 'demo' });
  await repeatInsert(120, (index) =>
    insertAppointmentFixture(app, {
      petId: 'toby',
      start: `${addDaysToLocalDate(TODAY, -7 * index)}T10:00`,
      notes: `Visita ${index}: <5 kg & tos`,
      outcome: 'attended',
    }),
  );
  await sharePdf(app, { kind: 'history', petId: 'toby' });
  process.stdout.write(app.device.getState().sharedFiles[0].bytes);
}

void printHistoryHtml();
