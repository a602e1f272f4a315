import { z } from 'zod/v3';
import { DURATION_DAYS_RANGE, FREQUENCY_HOURS_RANGE } from '@/config/inputLimits';
import type { Medication } from '@/domain/entities';
import { t } from '@/i18n';
import {
  buildIntegerSchema,
  buildNameSchema,
  dateSchema,
  notesSchema,
  petIdSchema,
} from './fields';

export const durationDaysSchema = buildIntegerSchema(DURATION_DAYS_RANGE);

const medicationSchema = z.object({
  /** Absent for a new medication, and in a template. */
  id: z.string().optional(),
  name: buildNameSchema(t('validation.medication')),
  dose: buildNameSchema(t('validation.dose')),
  frequencyHours: buildIntegerSchema(FREQUENCY_HOURS_RANGE),
  durationDays: durationDaysSchema,
});

const prescriptionSchema = z.object({
  diagnosis: buildNameSchema(t('validation.diagnosis')),
  medications: z.array(medicationSchema),
});

export const treatmentSchema = prescriptionSchema.extend({
  petId: petIdSchema,
  startDate: dateSchema,
  notes: notesSchema,
});
export const treatmentTemplateSchema = prescriptionSchema.extend({
  name: buildNameSchema(t('validation.name')),
});

export type MedicationValues = z.input<typeof medicationSchema>;
export type PrescriptionValues = z.input<typeof prescriptionSchema>;
export type TreatmentValues = z.input<typeof treatmentSchema>;

/** Trufa suggests no drug, dose or schedule. */
export const EMPTY_MEDICATION: MedicationValues = {
  name: '',
  dose: '',
  frequencyHours: '',
  durationDays: '',
};

export function toMedicationValues({
  name,
  dose,
  frequencyHours,
  durationDays,
}: Medication): MedicationValues {
  return { name, dose, frequencyHours: String(frequencyHours), durationDays: String(durationDays) };
}
