import { findOldestUnpaidAppointmentId } from '@/database/appointments';
import { findNextAppointment, listUpcomingAppointments } from '@/database/pendingAppointments';
import {
  countAppointmentsByService,
  getOwnerTotals,
  getRangeTotals,
  type AppointmentTotals,
  type ServiceCount,
} from '@/database/appointmentTotals';
import type { Connection } from '@/database/createDatabase';
import { findOwner } from '@/database/owners';
import { countPets, findPet } from '@/database/pets';
import { countActiveReminders, listTreatmentReminders } from '@/database/reminders';
import { findTreatment } from '@/database/treatments';
import { getVaccinationSummary, type VaccinationSummary } from '@/database/vaccinationStatus';
import { listWeightMeasurements } from '@/database/weightMeasurements';
import {
  getDatePart,
  getDayRange,
  getMonthRange,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import type {
  AppointmentWithPet,
  Owner,
  PetDetail,
  Treatment,
  WeightMeasurement,
} from '@/domain/entities';
import { getSectionRange } from '@/domain/reminders';

// Each function reads, in one turn of the connection, what the top of one screen shows.

export interface DashboardOverview {
  todayTotals: AppointmentTotals;
  overdueCount: number;
  dueTodayCount: number;
  petCount: number;
  upcomingAppointments: AppointmentWithPet[];
}

export interface PetOverview {
  pet: PetDetail;
  recentWeights: WeightMeasurement[];
  vaccination: VaccinationSummary;
  nextAppointment: AppointmentWithPet | null;
}

export interface OwnerOverview {
  owner: Owner;
  unpaidAppointmentId: string | null;
  totals: AppointmentTotals;
}

export interface TreatmentOverview {
  treatment: Treatment;
  pet: PetDetail;
  activeReminderCount: number;
}

export interface MonthOverview {
  totals: AppointmentTotals;
  serviceCounts: ServiceCount[];
}

const UPCOMING_APPOINTMENT_COUNT = 5;
const RECENT_WEIGHT_COUNT = 5;

export async function loadDashboardOverview(
  connection: Connection,
  now: LocalDateTime,
): Promise<DashboardOverview> {
  const today = getDatePart(now);
  return {
    todayTotals: await getRangeTotals(connection, getDayRange(today)),
    overdueCount: await countActiveReminders(connection, getSectionRange('overdue', today)),
    dueTodayCount: await countActiveReminders(connection, getSectionRange('today', today)),
    petCount: await countPets(connection),
    upcomingAppointments: await listUpcomingAppointments(
      connection,
      now,
      UPCOMING_APPOINTMENT_COUNT,
    ),
  };
}

export async function loadPetOverview(
  connection: Connection,
  petId: string,
  now: LocalDateTime,
): Promise<PetOverview | null> {
  const pet = await findPet(connection, petId);
  if (!pet) return null;
  return {
    pet,
    recentWeights: await listWeightMeasurements(connection, petId, {
      limit: RECENT_WEIGHT_COUNT,
      offset: 0,
    }),
    vaccination: await getVaccinationSummary(connection, petId, getDatePart(now)),
    nextAppointment: await findNextAppointment(connection, petId, now),
  };
}

export async function loadOwnerOverview(
  connection: Connection,
  ownerId: string,
): Promise<OwnerOverview | null> {
  const owner = await findOwner(connection, ownerId);
  return (
    owner && {
      owner,
      totals: await getOwnerTotals(connection, ownerId),
      unpaidAppointmentId: await findOldestUnpaidAppointmentId(connection, ownerId),
    }
  );
}

export async function loadTreatmentOverview(
  connection: Connection,
  treatmentId: string,
): Promise<TreatmentOverview | null> {
  const treatment = await findTreatment(connection, treatmentId);
  const pet = treatment && (await findPet(connection, treatment.petId));
  if (!treatment || !pet) return null;
  const reminders = await listTreatmentReminders(connection, treatmentId);
  return {
    treatment,
    pet,
    activeReminderCount: reminders.filter(({ status }) => status === 'active').length,
  };
}

export async function loadMonthOverview(
  connection: Connection,
  monthStart: LocalDate,
): Promise<MonthOverview> {
  const range = getMonthRange(monthStart);
  return {
    totals: await getRangeTotals(connection, range),
    serviceCounts: await countAppointmentsByService(connection, range),
  };
}
