import { z } from 'zod/v3';
import { APPOINTMENT_MINUTES_RANGE } from '@/config/inputLimits';
import { joinDateAndTime, LOCAL_TIME_PATTERN } from '@/domain/dates';
import { t } from '@/i18n';
import { buildIntegerSchema, dateSchema, notesSchema, petIdSchema, servicesSchema } from './fields';

export const timeSchema = z.string().regex(LOCAL_TIME_PATTERN, t('validation.time'));
export const durationMinSchema = buildIntegerSchema(APPOINTMENT_MINUTES_RANGE);

export const appointmentSchema = z
  .object({
    petId: petIdSchema,
    services: servicesSchema,
    date: dateSchema,
    time: timeSchema,
    durationMin: durationMinSchema,
    notes: notesSchema,
  })
  .transform(({ date, time, ...fields }) => ({ ...fields, start: joinDateAndTime(date, time) }));

export type AppointmentValues = z.input<typeof appointmentSchema>;
export type AppointmentOutput = z.output<typeof appointmentSchema>;
