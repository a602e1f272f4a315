import { saveAppointment, setAppointmentOutcome } from '@/services/appointments';
import { saveOwner } from '@/services/owners';
import { savePet } from '@/services/pets';
import { saveReminder } from '@/services/reminders';
import { saveTreatment } from '@/services/treatments';
import { createTestApp, TODAY } from './testApp';

/** Writes through the app's services as a Pro user, so that fixtures can exceed the Free limits. */
function insertAsPro(app, operation, input) {
  return app.runWrite((context) => operation({ ...context, plan: 'pro' }, input));
}

export function insertOwnerFixture(app, fields = {}) {
  return insertAsPro(app, saveOwner, {
    name: 'Lucía Herrera',
    phone: '+34612345678',
    notes: null,
    ...fields,
  });
}

export function buildPetInput(fields) {
  return {
    name: 'Toby',
    species: 'dog',
    breed: null,
    sex: 'unknown',
    birthDate: null,
    isBirthDateEstimated: false,
    weightKg: null,
    warningNote: null,
    microchip: null,
    notes: null,
    ...fields,
  };
}

export async function insertPetFixture(app, fields = {}) {
  return insertAsPro(
    app,
    savePet,
    buildPetInput({ ownerId: fields.ownerId ?? (await insertOwnerFixture(app)), ...fields }),
  );
}

export function buildAppointmentInput(fields) {
  return {
    start: `${TODAY}T12:00`,
    durationMin: 30,
    services: ['consultation'],
    notes: null,
    ...fields,
  };
}

export async function insertAppointmentFixture(app, { outcome, ...fields }) {
  const appointmentId = await insertAsPro(app, saveAppointment, buildAppointmentInput(fields));
  if (outcome) await app.runWrite(setAppointmentOutcome, { appointmentId, outcome });
  return appointmentId;
}

export function buildReminderInput(fields) {
  return {
    type: 'vaccination',
    title: 'Antirrábica',
    dueDate: TODAY,
    intervalDays: 365,
    ...fields,
  };
}

export function insertReminderFixture(app, fields) {
  return insertAsPro(app, saveReminder, buildReminderInput(fields));
}

export function buildMedication(fields = {}) {
  return { name: 'Amoxicilina', dose: '250 mg', frequencyHours: 12, durationDays: 5, ...fields };
}

export function buildTreatmentInput(fields) {
  return {
    diagnosis: 'Otitis',
    medications: [buildMedication()],
    startDate: TODAY,
    notes: null,
    ...fields,
  };
}

export async function insertTreatmentFixture(app, fields) {
  return (await insertAsPro(app, saveTreatment, buildTreatmentInput(fields))).treatmentId;
}

export function buildCareInput(fields) {
  return {
    type: 'vaccination',
    title: 'Antirrábica',
    performedOn: TODAY,
    lotNumber: null,
    intervalDays: 365,
    ...fields,
  };
}

export function repeatInsert(rowCount, insertRow) {
  return Promise.all(Array.from({ length: rowCount }, (_, index) => insertRow(index)));
}

/** An app that holds Toby, whose owner is Lucía Herrera. */
export async function createAppWithPet(options = {}) {
  const app = await createTestApp(options);
  const ownerId = await insertOwnerFixture(app);
  return { app, ownerId, petId: await insertPetFixture(app, { ownerId }) };
}
