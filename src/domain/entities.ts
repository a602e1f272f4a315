import type { LocalDate, LocalDateTime, LocalTime } from './dates';
import type { Region } from './regions';

export const SPECIES = ['dog', 'cat', 'other'] as const;
export const SEXES = ['m', 'f', 'unknown'] as const;
export const SERVICES = [
  'consultation',
  'vaccination',
  'bath',
  'grooming',
  'deworming',
  'surgery',
] as const;
export const APPOINTMENT_STATUSES = ['pending', 'attended', 'cancelled'] as const;
export const CARE_TYPES = ['vaccination', 'bath', 'deworming', 'checkUp'] as const;
/** The care that has a product and a lot. */
export const DOSE_TYPES = ['vaccination', 'deworming'] as const;
export const REMINDER_TYPES = [...CARE_TYPES, 'medication', 'followUp'] as const;
export const REMINDER_STATUSES = ['active', 'done'] as const;
export const MESSAGE_TEMPLATE_IDS = [
  'appointment',
  'vaccination',
  'reminder',
  'treatment',
  'pickup',
  'campaign',
] as const;

export type Species = (typeof SPECIES)[number];
export type Sex = (typeof SEXES)[number];
export type Service = (typeof SERVICES)[number];
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];
export type CareType = (typeof CARE_TYPES)[number];
export type DoseType = (typeof DOSE_TYPES)[number];
export type ReminderType = (typeof REMINDER_TYPES)[number];
export type MessageTemplateId = (typeof MESSAGE_TEMPLATE_IDS)[number];

export interface Owner {
  id: string;
  name: string;
  /** E.164. */
  phone: string | null;
  notes: string | null;
  createdAt: LocalDateTime;
  /** The latest `attendedAt` of the owner's appointments, or `importedLastVisitAt` if later. */
  lastVisitAt: LocalDateTime | null;
  /** Like `lastVisitAt`, but going by each attended appointment's `start`. */
  lastVisitStart: LocalDateTime | null;
  importedLastVisitAt: LocalDateTime | null;
  lastContactedAt: LocalDateTime | null;
}

export interface Pet {
  id: string;
  ownerId: string;
  name: string;
  species: Species;
  breed: string | null;
  sex: Sex;
  birthDate: LocalDate | null;
  isBirthDateEstimated: boolean;
  warningNote: string | null;
  microchip: string | null;
  notes: string | null;
  deceasedOn: LocalDate | null;
  createdAt: LocalDateTime;
}

/** What a list row shows about a pet and its owner. */
export interface PetSummary extends Pick<
  Pet,
  | 'id'
  | 'ownerId'
  | 'name'
  | 'species'
  | 'breed'
  | 'sex'
  | 'birthDate'
  | 'warningNote'
  | 'deceasedOn'
> {
  hasPhoto: boolean;
  ownerName: string;
  ownerPhone: string | null;
}

export interface PetDetail extends Pet, PetSummary {
  /** The latest `WeightMeasurement`. */
  weightKg: number | null;
}

export interface WeightMeasurement {
  id: string;
  petId: string;
  measuredOn: LocalDate;
  weightKg: number;
  appointmentId: string | null;
}

export interface Appointment {
  id: string;
  petId: string;
  start: LocalDateTime;
  durationMin: number;
  /** In the order of `SERVICES`, so that equal selections have equal stored values. */
  services: Service[];
  status: AppointmentStatus;
  notes: string | null;
  confirmedAt: LocalDateTime | null;
  attendedAt: LocalDateTime | null;
  isNoShow: boolean;
  /** Hundredths of the currency unit in every region, so changing region rescales nothing. */
  priceMinorUnits: number | null;
  isPaid: boolean;
  /** The visit sheet has been saved, so it suggests no dose when it opens again. */
  hasVisitSummary: boolean;
  sourceAppointmentId: string | null;
  createdAt: LocalDateTime;
}

export interface AppointmentWithPet extends Appointment {
  pet: PetSummary;
}

export interface CareRecord {
  id: string;
  petId: string;
  type: CareType;
  title: string;
  performedOn: LocalDate;
  lotNumber: string | null;
  nextDueDate: LocalDate | null;
  /** The reminder that this record created, moved or completed. */
  reminderId: string | null;
  /** That reminder's values before this record. Null when this record created it. */
  previousDueDate: LocalDate | null;
  previousIntervalDays: number | null;
  appointmentId: string | null;
}

export interface Reminder {
  id: string;
  petId: string;
  type: ReminderType;
  title: string;
  dueDate: LocalDate;
  /** 0 for a reminder that does not repeat. */
  intervalDays: number;
  status: (typeof REMINDER_STATUSES)[number];
  sourceTreatmentId: string | null;
  sourceMedicationId: string | null;
  /** Zero-based day of the medication that this reminder stands for. */
  treatmentDayIndex: number | null;
  /** A day between the doses of a medication given every 48 or 72 hours. */
  isRestDay: boolean;
  completedAt: LocalDateTime | null;
  /** When WhatsApp last opened with this reminder's message. */
  messageSentAt: LocalDateTime | null;
}

export interface ReminderWithPet extends Reminder {
  pet: PetSummary;
}

export interface Medication {
  name: string;
  dose: string;
  frequencyHours: number;
  durationDays: number;
}

interface TreatmentMedication extends Medication {
  id: string;
}

export interface Treatment {
  id: string;
  petId: string;
  diagnosis: string;
  medications: TreatmentMedication[];
  startDate: LocalDate;
  notes: string | null;
  suspendedOn: LocalDate | null;
  /** The Free limit left reminders out, and a later edit can still create them. */
  hasOmittedReminders: boolean;
  createdAt: LocalDateTime;
}

export interface TreatmentTemplate {
  id: string;
  name: string;
  diagnosis: string;
  medications: Medication[];
}

export interface Settings {
  practiceName: string;
  practitionerName: string;
  licenseNumber: string;
  practicePhone: string;
  region: Region;
  openingTime: LocalTime;
  closingTime: LocalTime;
  notifyHour: number;
  hasAppointmentAlerts: boolean;
  inactiveDays: number;
  hasCompletedOnboarding: boolean;
  lastBackupAt: LocalDateTime | null;
  backupPromptDismissedOn: LocalDate | null;
}
