import { listAppointmentsAfter } from '@/database/appointments';
import { listOwnersWithPets, type OwnerWithPet } from '@/database/clientRows';
import type { Connection } from '@/database/createDatabase';
import { appointments } from '@/database/schema';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import type { SharedFile } from '@/dependencies/fileGateway';
import { getAppointmentOutcome } from '@/domain/appointments';
import {
  getDatePart,
  getTimePart,
  toLocalDate,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import type { AppointmentWithPet } from '@/domain/entities';
import { MINOR_UNITS_PER_UNIT } from '@/domain/numbers';
import { scaleProgress, type ReportProgress } from '@/domain/progress';
import { buildFileName } from '@/domain/text';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dateFormats';
import { describeServices } from '@/i18n/descriptions';
import type { ExportCell } from './writeWorkbook';

const PAGE_ROW_LIMIT = 2000;

function toDateCell(value: LocalDate | LocalDateTime | null | undefined): ExportCell {
  return value ? { date: getDatePart(value) } : null;
}

/** The importer reads these headers and values back. */
function buildPetRow({ owner, pet, weightKg, nextVaccinationOn }: OwnerWithPet): ExportCell[] {
  const birthCell =
    pet?.birthDate && pet.isBirthDateEstimated
      ? t('spreadsheets.export.estimatedDate', { date: formatDate(pet.birthDate) })
      : toDateCell(pet?.birthDate);
  return [
    owner.name,
    owner.phone,
    pet?.name,
    pet && t(`pets.species.${pet.species}`),
    pet?.breed,
    pet && pet.sex !== 'unknown' ? t(`pets.sexes.${pet.sex}`) : null,
    birthCell,
    weightKg,
    pet?.microchip,
    pet?.warningNote,
    pet?.notes,
    toDateCell(owner.lastVisitAt),
    toDateCell(nextVaccinationOn),
    toDateCell(pet?.deceasedOn),
    owner.notes,
  ];
}

function buildAppointmentRow(appointment: AppointmentWithPet): ExportCell[] {
  const { start, durationMin, services, priceMinorUnits, isPaid, notes, pet } = appointment;
  const priceCells =
    priceMinorUnits === null
      ? [null, null]
      : [priceMinorUnits / MINOR_UNITS_PER_UNIT, t(isPaid ? 'visits.paid' : 'summary.unpaid')];
  return [
    toDateCell(start),
    getTimePart(start),
    durationMin,
    pet.name,
    pet.ownerName,
    pet.ownerPhone,
    describeServices(services),
    t(`appointments.outcomes.${getAppointmentOutcome(appointment)}`),
    ...priceCells,
    notes,
  ];
}

async function loadAppointmentRows(
  connection: Connection,
  reportProgress: ReportProgress,
): Promise<ExportCell[][]> {
  const rowCount = await connection.$count(appointments);
  const rows: ExportCell[][] = [];
  let page = await listAppointmentsAfter(connection, undefined, PAGE_ROW_LIMIT);
  while (page.length > 0) {
    await reportProgress(rows.length / rowCount);
    rows.push(...page.map(buildAppointmentRow));
    page = await listAppointmentsAfter(connection, page.at(-1), PAGE_ROW_LIMIT);
  }
  return rows;
}

export async function createSpreadsheetFile(
  { database, clock }: ServiceDependencies,
  reportProgress: ReportProgress,
): Promise<SharedFile> {
  await reportProgress(0);
  const sheets = await database.runQuery(async (connection) => [
    {
      name: t('pets.title'),
      headers: t('spreadsheets.export.petHeaders', { returnObjects: true }),
      rows: (await listOwnersWithPets(connection)).map(buildPetRow),
    },
    {
      name: t('pdf.sections.appointments'),
      headers: t('spreadsheets.export.appointmentHeaders', { returnObjects: true }),
      rows: await loadAppointmentRows(connection, scaleProgress(reportProgress, 0.1, 0.7)),
    },
  ]);

  const { writeWorkbook } = await import('./writeWorkbook');
  const bytes = writeWorkbook(sheets);
  await reportProgress(1);
  return {
    name: buildFileName(
      [t('spreadsheets.export.fileName'), toLocalDate(clock.getCurrentDate())],
      'xlsx',
    ),
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytes,
  };
}
