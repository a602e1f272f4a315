import { z } from 'zod/v3';
import { MAX_NAME_LENGTH } from '@/config/inputLimits';
import { REMINDER_TYPES, type ReminderType } from '@/domain/entities';
import { t } from '@/i18n';
import type { ReminderInput } from '@/services/reminders';
import {
  buildTextSchema,
  dateSchema,
  intervalDaysSchema,
  petIdSchema,
  type FormSchema,
} from './fields';

export type ReminderValues = Record<'petId' | 'title' | 'dueDate' | 'intervalDays', string> & {
  type: ReminderType;
};

/** A title that a treatment generated can exceed the limit, and must not block an edit. */
export function buildReminderSchema(storedTitle = ''): FormSchema<ReminderInput, ReminderValues> {
  return z.object({
    petId: petIdSchema,
    type: z.enum(REMINDER_TYPES),
    title: buildTextSchema(Math.max(MAX_NAME_LENGTH, storedTitle.length)).min(
      1,
      t('validation.title'),
    ),
    dueDate: dateSchema,
    intervalDays: intervalDaysSchema,
  });
}
