import type { HistoryEntry } from '@/database/petHistory';
import { getAppointmentOutcome } from '@/domain/appointments';
import { addDaysToLocalDate, getTimePart } from '@/domain/dates';
import type { CareType, Settings, Treatment, WeightMeasurement } from '@/domain/entities';
import type { Region } from '@/domain/regions';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dateFormats';
import {
  describeCareDetails,
  describeDosage,
  describeMedicationCourse,
  describeServices,
} from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import { formatWeight } from '@/i18n/numberFormats';
import { renderEntry, renderSection, renderSignature } from './documentParts';
import type { Html } from './html';

function renderCareEntries(history: HistoryEntry[], types: CareType[]): Html[] {
  return history.flatMap((entry) => {
    if (entry.kind !== 'care' || !types.includes(entry.careRecord.type)) return [];
    return renderEntry(formatDate(entry.date), entry.careRecord.title, [
      describeCareDetails(entry.careRecord),
    ]);
  });
}

function describeSuspension({ suspendedOn }: Treatment): string | null {
  return suspendedOn && t('pdf.suspendedOn', { date: formatDate(suspendedOn) });
}

function renderTreatmentEntries(history: HistoryEntry[]): Html[] {
  return history.flatMap((entry) => {
    if (entry.kind !== 'treatment') return [];
    const { treatment } = entry;
    return renderEntry(formatDate(entry.date), treatment.diagnosis, [
      ...treatment.medications.map(describeMedicationCourse),
      describeSuspension(treatment),
      treatment.notes,
    ]);
  });
}

function renderAppointmentEntries(history: HistoryEntry[]): Html[] {
  return history.flatMap((entry) => {
    if (entry.kind !== 'appointment') return [];
    const { appointment } = entry;
    const details = joinDetails([
      getTimePart(appointment.start),
      t(`appointments.outcomes.${getAppointmentOutcome(appointment)}`),
    ]);
    return renderEntry(formatDate(entry.date), describeServices(appointment.services), [
      details,
      appointment.notes,
    ]);
  });
}

export function renderHistorySections(
  history: HistoryEntry[],
  weights: WeightMeasurement[],
  region: Region,
): Html[] {
  const otherCareEntries = renderCareEntries(history, ['deworming', 'bath', 'checkUp']);
  const weightEntries = weights.map(({ measuredOn, weightKg }) =>
    renderEntry(formatDate(measuredOn), formatWeight(weightKg, region), []),
  );
  return [
    renderSection(t('pdf.sections.vaccinations'), renderCareEntries(history, ['vaccination'])),
    renderSection(t('pdf.sections.treatments'), renderTreatmentEntries(history)),
    renderSection(t('pdf.sections.appointments'), renderAppointmentEntries(history)),
    otherCareEntries.length > 0 && renderSection(t('pdf.sections.otherCare'), otherCareEntries),
    weightEntries.length > 0 && renderSection(t('pets.fields.weight'), weightEntries),
  ].filter((section) => section !== false);
}

export function renderVaccinationSections(history: HistoryEntry[], settings: Settings): Html[] {
  return [
    renderSection(t('pdf.sections.vaccinations'), renderCareEntries(history, ['vaccination'])),
    renderSection(t('pdf.sections.dewormings'), renderCareEntries(history, ['deworming'])),
    renderSignature(settings),
  ];
}

export function renderInstructionSections(treatment: Treatment, settings: Settings): Html[] {
  const { diagnosis, startDate, medications, notes } = treatment;
  const medicationEntries = medications.map((medication) => {
    const endDate = addDaysToLocalDate(startDate, medication.durationDays - 1);
    return renderEntry(formatDate(startDate), medication.name, [
      describeDosage(medication),
      t('pdf.lastDay', { date: formatDate(endDate) }),
    ]);
  });
  return [
    renderSection(t('treatments.fields.diagnosis'), [
      renderEntry(formatDate(startDate), diagnosis, [describeSuspension(treatment), notes]),
    ]),
    renderSection(t('care.names.medication'), medicationEntries),
    renderSignature(settings),
  ];
}
