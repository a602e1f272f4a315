import { z } from 'zod/v3';
import { normalizePhoneNumber } from '@/domain/phoneNumbers';
import type { Region } from '@/domain/regions';
import { t } from '@/i18n';
import type { OwnerInput } from '@/services/owners';
import { buildNameSchema, buildOptionalSchema, notesSchema, type FormSchema } from './fields';

export type OwnerValues = Record<'name' | 'phone' | 'notes', string>;

export function buildOwnerSchema(region: Region): FormSchema<OwnerInput, OwnerValues> {
  return z.object({
    name: buildNameSchema(t('validation.name')),
    phone: buildOptionalSchema(
      (text) => normalizePhoneNumber(text, region)?.e164 ?? null,
      t('validation.phone'),
    ),
    notes: notesSchema,
  });
}
