import type { MessageTemplateId } from './entities';
import { foldText } from './text';

/** What users write between braces in a template. */
export const PLACEHOLDERS = {
  owner: 'dueño',
  pet: 'mascota',
  date: 'fecha',
  time: 'hora',
  services: 'servicios',
  practice: 'clínica',
};

type PlaceholderKey = keyof typeof PLACEHOLDERS;
export type MessageValues = Partial<Record<PlaceholderKey, string>>;

/** The placeholders that have a value in each context. */
export const TEMPLATE_PLACEHOLDER_KEYS: Record<MessageTemplateId, PlaceholderKey[]> = {
  appointment: ['owner', 'pet', 'date', 'time', 'services', 'practice'],
  pickup: ['owner', 'pet', 'date', 'time', 'services', 'practice'],
  vaccination: ['owner', 'pet', 'date', 'services', 'practice'],
  reminder: ['owner', 'pet', 'date', 'services', 'practice'],
  treatment: ['owner', 'pet', 'date', 'services', 'practice'],
  campaign: ['owner', 'pet', 'practice'],
};

export interface MessageDraft {
  /** Null opens the chat with no text. */
  templateId: MessageTemplateId | null;
  ownerId: string;
  phone: string | null;
  values: MessageValues;
  /** The record that is marked as notified once WhatsApp opens. */
  appointmentId?: string;
  reminderId?: string;
}

const PLACEHOLDER_PATTERN = /( ?)\{([^{}]*)\}/g;

function findPlaceholderKey(name: string): PlaceholderKey | undefined {
  const keys = Object.keys(PLACEHOLDERS) as PlaceholderKey[];
  return keys.find((key) => foldText(PLACEHOLDERS[key]) === foldText(name));
}

/** Replaces in one pass, so that a value which contains a placeholder stays as it is. */
export function renderMessage(body: string, values: MessageValues): string {
  return body
    .replace(PLACEHOLDER_PATTERN, (match, leadingSpace: string, name: string) => {
      const key = findPlaceholderKey(name);
      if (!key) return match;
      return values[key] ? leadingSpace + values[key] : '';
    })
    .trim();
}

export function findUnknownPlaceholders(body: string): string[] {
  const names = [...body.matchAll(PLACEHOLDER_PATTERN)].map(([, , name = '']) => name);
  return [...new Set(names)].filter((name) => !findPlaceholderKey(name)).map((name) => `{${name}}`);
}

export function buildWhatsAppUrl(e164: string, text: string): string {
  return `https://wa.me/${e164.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}
