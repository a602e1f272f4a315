import { addMinutesToLocalDateTime, type LocalDateTime } from './dates';
import { SERVICES, type Appointment, type AppointmentStatus, type Service } from './entities';

/** What the user sees as the status: "No vino" is a cancellation with `isNoShow`. */
export type AppointmentOutcome = AppointmentStatus | 'noShow';

type TimeSpan = Pick<Appointment, 'start' | 'durationMin'>;

export const DEFAULT_DURATION_MIN = 30;

export function getAppointmentOutcome({
  status,
  isNoShow,
}: Pick<Appointment, 'status' | 'isNoShow'>): AppointmentOutcome {
  return isNoShow ? 'noShow' : status;
}

export function getAppointmentEnd({ start, durationMin }: TimeSpan): LocalDateTime {
  return addMinutesToLocalDateTime(start, durationMin);
}

/** Adjacent and cancelled appointments do not overlap. */
export function findOverlaps<Item extends Appointment>(
  timeSpan: TimeSpan,
  appointments: Item[],
): Item[] {
  const end = getAppointmentEnd(timeSpan);
  return appointments.filter(
    (appointment) =>
      appointment.status !== 'cancelled' &&
      appointment.start < end &&
      timeSpan.start < getAppointmentEnd(appointment),
  );
}

export function sortServices(services: Service[]): Service[] {
  return SERVICES.filter((service) => services.includes(service));
}

export function isGroomingService(service: Service): boolean {
  return service === 'bath' || service === 'grooming';
}

export function isUnpaid({ status, priceMinorUnits, isPaid }: Appointment): boolean {
  return status === 'attended' && Boolean(priceMinorUnits) && !isPaid;
}
