import { z } from 'zod/v3';
import { MAX_MESSAGE_LENGTH } from '@/config/inputLimits';
import { t } from '@/i18n';
import { buildTextSchema } from './fields';

export const messageTemplateSchema = z.object({
  body: buildTextSchema(MAX_MESSAGE_LENGTH).min(1, t('validation.message')),
});
