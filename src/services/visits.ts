import {
  findLastAppointment,
  findRebooking,
  getAppointment,
  updateAppointment,
} from '@/database/appointments';
import { listPendingAppointmentsInRange } from '@/database/pendingAppointments';
import { findVisitCareRecord } from '@/database/careRecords';
import {
  deleteWeightMeasurement,
  findAppointmentWeight,
  upsertWeightMeasurement,
} from '@/database/weightMeasurements';
import { DEFAULT_DURATION_MIN, isGroomingService, sortServices } from '@/domain/appointments';
import { addMinutesToLocalDateTime } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import {
  calculateRebookingStart,
  findRebookingWeekCount,
  getVisitDate,
  VISIT_CARE_TYPES,
  type VisitCareType,
} from '@/domain/visits';
import { deleteAppointment, saveAppointment, setAppointmentOutcome } from './appointments';
import { deleteCareRecord, recordCare, type CareResult } from './careRecords';
import type { WriteContext } from './runWrite';
import type { VisitCare } from './visitDraft';

export interface VisitInput extends Pick<
  Appointment,
  'services' | 'notes' | 'priceMinorUnits' | 'isPaid'
> {
  appointmentId: string;
  weightKg: number | null;
  /** Only the types that `services` includes are recorded. */
  care: Record<VisitCareType, VisitCare>;
  rebookingWeekCount: number | null;
}

async function saveVisitWeight(
  { connection, createId }: WriteContext,
  appointment: Appointment,
  weightKg: number | null,
): Promise<void> {
  const stored = await findAppointmentWeight(connection, appointment.id);
  if (weightKg !== null) {
    const measurement = stored ?? {
      id: createId(),
      petId: appointment.petId,
      measuredOn: getVisitDate(appointment),
      appointmentId: appointment.id,
    };
    await upsertWeightMeasurement(connection, { ...measurement, weightKg });
  } else if (stored) {
    await deleteWeightMeasurement(connection, stored.id);
  }
}

async function saveVisitCare(
  context: WriteContext,
  appointment: Appointment,
  type: VisitCareType,
  { title, lotNumber, intervalDays }: VisitCare,
): Promise<CareResult> {
  const stored = await findVisitCareRecord(context.connection, appointment.id, type);
  if (title && appointment.services.includes(type)) {
    const performedOn = stored?.performedOn ?? getVisitDate(appointment);
    return recordCare(context, {
      id: stored?.id,
      petId: appointment.petId,
      appointmentId: appointment.id,
      type,
      title,
      lotNumber,
      intervalDays,
      performedOn,
    });
  }
  if (stored) await deleteCareRecord(context, stored.id);
  return { isReminderBlocked: false };
}

async function saveRebooking(
  context: WriteContext,
  appointment: Appointment,
  weekCount: number | null,
): Promise<void> {
  const rebooking = await findRebooking(context.connection, appointment.id);
  if (rebooking && findRebookingWeekCount(appointment, rebooking) === null) return;

  if (weekCount !== null) {
    const { petId, durationMin, services } = rebooking ?? appointment;
    const start = calculateRebookingStart(appointment.start, weekCount);
    await saveAppointment(context, {
      id: rebooking?.id,
      petId,
      start,
      durationMin,
      services,
      notes: rebooking?.notes ?? null,
      sourceAppointmentId: appointment.id,
    });
  } else if (rebooking) {
    await deleteAppointment(context, rebooking.id);
  }
}

/** Saving the same visit again updates what it wrote before. */
export async function saveVisit(context: WriteContext, input: VisitInput): Promise<CareResult> {
  const { appointmentId, notes, priceMinorUnits } = input;
  const isPaid = input.isPaid && priceMinorUnits !== null;
  await updateAppointment(context.connection, appointmentId, {
    services: sortServices(input.services),
    notes,
    priceMinorUnits,
    isPaid,
    hasVisitSummary: true,
  });
  const appointment = await getAppointment(context.connection, appointmentId);

  await saveVisitWeight(context, appointment, input.weightKg);
  const careResults: CareResult[] = [];
  for (const type of VISIT_CARE_TYPES)
    careResults.push(await saveVisitCare(context, appointment, type, input.care[type]));
  await saveRebooking(context, appointment, input.rebookingWeekCount);
  return { isReminderBlocked: careResults.some((result) => result.isReminderBlocked) };
}

/** Creates an attended appointment at the current time, and returns its id. */
export async function attendWalkIn(context: WriteContext, petId: string): Promise<string> {
  // A grooming client returns for the same services. A vaccination or a surgery is not repeated.
  const lastAppointment = await findLastAppointment(context.connection, petId);
  const groomingAppointment = lastAppointment?.services.every(isGroomingService)
    ? lastAppointment
    : null;
  const appointmentId = await saveAppointment(context, {
    petId,
    start: context.now,
    durationMin: groomingAppointment?.durationMin ?? DEFAULT_DURATION_MIN,
    services: groomingAppointment?.services ?? ['consultation'],
    notes: null,
  });
  await setAppointmentOutcome(context, { appointmentId, outcome: 'attended' });
  return appointmentId;
}

export interface Arrival {
  appointmentId: string;
  isWalkIn: boolean;
}

const ARRIVAL_WINDOW_MINUTES = 120;

/** Attends the pet's own appointment when it has one around now, rather than adding a second. */
export async function attendNow(context: WriteContext, petId: string): Promise<Arrival> {
  const { connection, now } = context;
  const nearbyAppointments = await listPendingAppointmentsInRange(connection, {
    start: addMinutesToLocalDateTime(now, -ARRIVAL_WINDOW_MINUTES),
    end: addMinutesToLocalDateTime(now, ARRIVAL_WINDOW_MINUTES),
  });
  const booking = nearbyAppointments.find((appointment) => appointment.petId === petId);
  if (!booking) return { appointmentId: await attendWalkIn(context, petId), isWalkIn: true };
  await setAppointmentOutcome(context, { appointmentId: booking.id, outcome: 'attended' });
  return { appointmentId: booking.id, isWalkIn: false };
}

export function undoArrival(
  context: WriteContext,
  { appointmentId, isWalkIn }: Arrival,
): Promise<void> {
  return isWalkIn
    ? deleteAppointment(context, appointmentId)
    : setAppointmentOutcome(context, { appointmentId, outcome: 'pending' });
}
