import { findAppointment, findRebooking } from '@/database/appointments';
import {
  findLastLotNumber,
  findUnlinkedCareRecord,
  findVisitCareRecord,
} from '@/database/careRecords';
import type { Connection } from '@/database/createDatabase';
import { listActiveRemindersOfType } from '@/database/reminders';
import { findAppointmentWeight } from '@/database/weightMeasurements';
import { countDaysBetween } from '@/domain/dates';
import type { Appointment, AppointmentWithPet } from '@/domain/entities';
import { getCareIntervalDays, SUGGESTED_INTERVAL_DAYS } from '@/domain/reminders';
import { getVisitDate, type VisitCareType } from '@/domain/visits';
import { t } from '@/i18n';

export interface VisitCare {
  /** Null when the visit records no care of this type. */
  title: string | null;
  lotNumber: string | null;
  intervalDays: number;
}

/** What the visit sheet starts from: the saved values, or suggestions where there are none. */
export interface VisitDraft {
  appointment: AppointmentWithPet;
  weightKg: number | null;
  care: Record<VisitCareType, VisitCare>;
  rebooking: Appointment | null;
}

/** A dose due later than this is probably not the one given, so the sheet does not assume it. */
const DUE_DOSE_WINDOW_DAYS = 45;

async function loadVisitCare(
  connection: Connection,
  appointment: Appointment,
  type: VisitCareType,
): Promise<VisitCare> {
  const { id, petId, hasVisitSummary } = appointment;
  const visitDate = getVisitDate(appointment);
  const record = await (hasVisitSummary
    ? findVisitCareRecord(connection, id, type)
    : findUnlinkedCareRecord(connection, petId, type, visitDate));
  if (record)
    return {
      title: record.title,
      lotNumber: record.lotNumber,
      intervalDays: getCareIntervalDays(record),
    };

  const [reminder] = await listActiveRemindersOfType(connection, petId, type);
  const isBath = type === 'bath';
  const isDue = reminder && countDaysBetween(visitDate, reminder.dueDate) <= DUE_DOSE_WINDOW_DAYS;
  if (reminder && (isBath || (isDue && !hasVisitSummary))) {
    const lotNumber = await findLastLotNumber(connection, type, reminder.title);
    return {
      title: reminder.title,
      lotNumber,
      intervalDays: reminder.intervalDays || SUGGESTED_INTERVAL_DAYS[type],
    };
  }
  return {
    title: isBath ? t('reminders.suggestedTitles.bath') : null,
    lotNumber: null,
    intervalDays: SUGGESTED_INTERVAL_DAYS[type],
  };
}

export async function loadVisitDraft(
  connection: Connection,
  appointmentId: string,
): Promise<VisitDraft | null> {
  const appointment = await findAppointment(connection, appointmentId);
  if (!appointment) return null;
  return {
    appointment,
    weightKg: (await findAppointmentWeight(connection, appointmentId))?.weightKg ?? null,
    care: {
      vaccination: await loadVisitCare(connection, appointment, 'vaccination'),
      deworming: await loadVisitCare(connection, appointment, 'deworming'),
      bath: await loadVisitCare(connection, appointment, 'bath'),
    },
    rebooking: await findRebooking(connection, appointmentId),
  };
}
