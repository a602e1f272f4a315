import { z } from 'zod/v3';
import { t } from '@/i18n';
import {
  intervalDaysSchema,
  notesSchema,
  optionalNameSchema,
  optionalPriceSchema,
  optionalWeightSchema,
  servicesSchema,
} from './fields';

const visitCareSchema = z
  .object({
    title: optionalNameSchema,
    lotNumber: optionalNameSchema,
    intervalDays: intervalDaysSchema,
  })
  // Without a title no record is written, so a lot would be dropped silently.
  .refine(({ title, lotNumber }) => title !== null || lotNumber === null, {
    path: ['title'],
    message: t('validation.careTitle'),
  });

export const visitSchema = z.object({
  services: servicesSchema,
  weightKg: optionalWeightSchema,
  priceMinorUnits: optionalPriceSchema,
  isPaid: z.boolean(),
  notes: notesSchema,
  care: z.object({
    vaccination: visitCareSchema,
    deworming: visitCareSchema,
    bath: visitCareSchema,
  }),
  rebookingWeekCount: z.number().nullable(),
});

export type VisitValues = z.input<typeof visitSchema>;
