import type { Connection } from '@/database/createDatabase';
import { getEditedMessageBodies, replaceMessageBody } from '@/database/messageTemplates';
import type { LocalDate } from '@/domain/dates';
import type { MessageTemplateId, Settings } from '@/domain/entities';
import { renderMessage, type MessageValues } from '@/domain/messages';
import { t } from '@/i18n';
import { formatLongDate } from '@/i18n/dateFormats';
import type { WriteContext } from './runWrite';

export type MessageBodies = Record<MessageTemplateId, string>;

export interface MessageTemplate {
  id: MessageTemplateId;
  body: string;
}

export function getDefaultMessageBodies(): MessageBodies {
  return t('messages.defaults', { returnObjects: true });
}

export async function getMessageBodies(connection: Connection): Promise<MessageBodies> {
  return { ...getDefaultMessageBodies(), ...(await getEditedMessageBodies(connection)) };
}

export function saveMessageTemplate(
  { connection }: WriteContext,
  { id, body }: MessageTemplate,
): Promise<void> {
  return replaceMessageBody(connection, id, body === getDefaultMessageBodies()[id] ? null : body);
}

/** `values.date` is a `LocalDate`. The message names its year when it is not the current one. */
export function composeMessage(
  body: string,
  values: MessageValues,
  { practiceName }: Settings,
  today: LocalDate,
): string {
  return renderMessage(body, {
    ...values,
    date: values.date && formatLongDate(values.date, today),
    practice: practiceName || t('messages.unnamedPractice'),
  });
}
