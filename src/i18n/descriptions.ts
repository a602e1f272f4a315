import { getAppointmentEnd } from '@/domain/appointments';
import { getTimePart, type LocalDate } from '@/domain/dates';
import type {
  Appointment,
  CareRecord,
  Medication,
  PetSummary,
  ReminderType,
  Service,
} from '@/domain/entities';
import { formatPhoneNumber, getDialingCode } from '@/domain/phoneNumbers';
import type { Region } from '@/domain/regions';
import { capitalizeText } from '@/domain/text';
import { formatDate, formatTimeSpan } from './dateFormats';
import { t } from './index';
import { joinDetails, joinWithAnd } from './listFormats';
import { translation } from './translation';

type CountedNoun =
  'owners' | 'pets' | 'appointments' | 'careRecords' | 'treatments' | 'reminders' | 'weights';

export function getCareName(name: Service | ReminderType): string {
  // Read directly: an export asks for 100,000 of these, and `t` is slow without a JIT.
  return translation.care.names[name];
}

/** "10:30–11:00" */
export function describeTimeSpan(appointment: Appointment): string {
  return `${getTimePart(appointment.start)}–${getTimePart(getAppointmentEnd(appointment))}`;
}

/** "Baño y peluquería" */
export function describeServices(services: Service[]): string {
  return capitalizeText(joinWithAnd(services.map((service) => getCareName(service).toLowerCase())));
}

/** "Amoxicilina 250 mg cada 12 h" */
export function describeMedication({ name, dose, frequencyHours }: Medication): string {
  return t('treatments.medicationTitle', { name, dose, frequencyHours });
}

/** "250 mg cada 12 h durante 7 días" */
export function describeDosage({ dose, frequencyHours, durationDays }: Medication): string {
  return t('treatments.dosage', {
    dose,
    frequencyHours,
    duration: t('units.days', { count: durationDays }),
  });
}

export function describeMedicationCourse(medication: Medication): string {
  return `${medication.name} ${describeDosage(medication)}`;
}

export function describeBreed({ breed, species }: Pick<PetSummary, 'breed' | 'species'>): string {
  return breed ?? t(`pets.species.${species}`);
}

/** A deceased pet stops growing older. */
export function describeAge(
  { birthDate, deceasedOn }: Pick<PetSummary, 'birthDate' | 'deceasedOn'>,
  today: LocalDate,
): string | null {
  return birthDate && formatTimeSpan(birthDate, deceasedOn ?? today);
}

/** "España (+34)" */
export function describeRegion(region: Region): string {
  return `${t(`regions.${region}`)} (${getDialingCode(region)})`;
}

/** "2 mascotas y 14 citas". Leaves out the counts that are zero. */
export function describeCounts(counts: Partial<Record<CountedNoun, number>>): string {
  const entries = Object.entries(counts) as [CountedNoun, number][];
  return joinWithAnd(entries.map(([noun, count]) => count > 0 && t(`counts.${noun}`, { count })));
}

export function describePhone(phone: string | null, region: Region): string {
  return phone ? formatPhoneNumber(phone, region) : t('owners.noPhone');
}

/** "Lote RB-2291 · Próxima: 12 ene 2028" */
export function describeCareDetails({ lotNumber, nextDueDate }: CareRecord): string {
  return joinDetails([
    lotNumber && t('care.lotValue', { lotNumber }),
    nextDueDate && t('care.nextValue', { date: formatDate(nextDueDate) }),
  ]);
}
