import { z } from 'zod/v3';
import { INACTIVE_DAYS_RANGE, MAX_NAME_LENGTH } from '@/config/inputLimits';
import { t } from '@/i18n';
import { timeSchema } from './appointmentSchema';
import { buildIntegerSchema, buildTextSchema } from './fields';

const optionalTextSchema = buildTextSchema(MAX_NAME_LENGTH);

export const practiceSchema = z
  .object({
    practiceName: optionalTextSchema,
    practitionerName: optionalTextSchema,
    licenseNumber: optionalTextSchema,
    practicePhone: optionalTextSchema,
    openingTime: timeSchema,
    closingTime: timeSchema,
  })
  .refine(({ openingTime, closingTime }) => openingTime < closingTime, {
    path: ['closingTime'],
    message: t('validation.closingTime'),
  });

export const inactiveDaysSchema = z.object({
  inactiveDays: buildIntegerSchema(INACTIVE_DAYS_RANGE),
});
