import {
  deleteAppointmentRow,
  findAppointment,
  getAppointment,
  insertAppointment,
  unlinkVisitRecords,
  updateAppointment,
} from '@/database/appointments';
import { refreshOwnerLastVisit } from '@/database/owners';
import {
  getAppointmentOutcome,
  sortServices,
  type AppointmentOutcome,
} from '@/domain/appointments';
import { getMonthStart, type LocalDateTime } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { assertQuotaAvailable } from './planLimits';
import type { WriteContext } from './runWrite';

export interface AppointmentInput extends Pick<
  Appointment,
  'petId' | 'start' | 'durationMin' | 'services' | 'notes'
> {
  /** Absent for a new appointment. */
  id?: string;
  sourceAppointmentId?: string;
}

export interface OutcomeChange {
  appointmentId: string;
  outcome: AppointmentOutcome;
  /** Set by an undo, which restores the original time. */
  attendedAt?: LocalDateTime | null;
}

/** Returns the appointment's id. */
export async function saveAppointment(
  context: WriteContext,
  { id, ...input }: AppointmentInput,
): Promise<string> {
  const { connection, now, today, createId } = context;
  const fields = { ...input, services: sortServices(input.services) };
  const stored = id ? await getAppointment(connection, id) : null;

  const isRescheduled =
    stored?.status === 'cancelled' && fields.start !== stored.start && fields.start >= now;
  // A no-show stays in the owner's count, so its new time becomes a new appointment.
  if (isRescheduled && stored.isNoShow) return saveAppointment(context, input);

  const currentMonth = getMonthStart(today);
  const wasInCurrentMonth = stored !== null && getMonthStart(stored.start) === currentMonth;
  if (getMonthStart(fields.start) === currentMonth && !wasInCurrentMonth) {
    await assertQuotaAvailable(context, 'appointments');
  }

  if (!stored) {
    const appointmentId = createId();
    await insertAppointment(connection, {
      ...fields,
      id: appointmentId,
      status: 'pending',
      createdAt: now,
    });
    return appointmentId;
  }

  const isSamePet = fields.petId === stored.petId;
  const confirmedAt = isSamePet && fields.start === stored.start ? stored.confirmedAt : null;
  await updateAppointment(connection, stored.id, {
    ...fields,
    confirmedAt,
    status: isRescheduled ? 'pending' : stored.status,
  });
  await refreshOwnerLastVisit(connection, stored.pet.ownerId);
  if (!isSamePet) {
    await unlinkVisitRecords(connection, stored.id);
    await refreshOwnerLastVisit(
      connection,
      (await getAppointment(connection, stored.id)).pet.ownerId,
    );
  }
  return stored.id;
}

export async function setAppointmentOutcome(
  { connection, now }: WriteContext,
  { appointmentId, outcome, attendedAt }: OutcomeChange,
): Promise<void> {
  const appointment = await getAppointment(connection, appointmentId);
  if (getAppointmentOutcome(appointment) === outcome) return;
  await updateAppointment(connection, appointmentId, {
    status: outcome === 'noShow' ? 'cancelled' : outcome,
    isNoShow: outcome === 'noShow',
    attendedAt: outcome === 'attended' ? (attendedAt ?? now) : null,
  });
  await refreshOwnerLastVisit(connection, appointment.pet.ownerId);
}

export async function deleteAppointment(
  { connection }: WriteContext,
  appointmentId: string,
): Promise<void> {
  const appointment = await findAppointment(connection, appointmentId);
  if (!appointment) return;
  await deleteAppointmentRow(connection, appointmentId);
  await refreshOwnerLastVisit(connection, appointment.pet.ownerId);
}
