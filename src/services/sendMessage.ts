import { updateAppointment } from '@/database/appointments';
import { updateOwnerLastContact } from '@/database/owners';
import { updateReminder } from '@/database/reminders';
import { getSettings } from '@/database/settings';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import type { Messenger } from '@/dependencies/messenger';
import { toLocalDate } from '@/domain/dates';
import { buildWhatsAppUrl, type MessageDraft } from '@/domain/messages';
import { composeMessage, getMessageBodies } from './messageTemplates';
import { runWrite, type WriteContext } from './runWrite';

export type AddressedDraft = MessageDraft & { phone: string };

export interface SendResult {
  /** False when WhatsApp did not open, and the text was copied instead. */
  isOpened: boolean;
  url: string;
}

async function openWhatsApp(messenger: Messenger, url: string): Promise<boolean> {
  try {
    if (!(await messenger.isWhatsAppInstalled())) return false;
    await messenger.openUrl(url);
    return true;
  } catch {
    return false;
  }
}

async function recordMessage(
  { connection, now }: WriteContext,
  { ownerId, appointmentId, reminderId }: MessageDraft,
): Promise<void> {
  await updateOwnerLastContact(connection, ownerId, now);
  if (appointmentId) await updateAppointment(connection, appointmentId, { confirmedAt: now });
  if (reminderId) await updateReminder(connection, reminderId, { messageSentAt: now });
}

export async function sendMessage(
  dependencies: ServiceDependencies,
  draft: AddressedDraft,
): Promise<SendResult> {
  const { database, clock, messenger } = dependencies;
  const text = await database.runQuery(async (connection) => {
    const body = draft.templateId ? (await getMessageBodies(connection))[draft.templateId] : '';
    return composeMessage(
      body,
      draft.values,
      await getSettings(connection),
      toLocalDate(clock.getCurrentDate()),
    );
  });

  const url = buildWhatsAppUrl(draft.phone, text);
  const isOpened = await openWhatsApp(messenger, url);
  if (isOpened) await runWrite(dependencies, recordMessage, draft);
  else await messenger.copyText(text || draft.phone);
  return { isOpened, url };
}
