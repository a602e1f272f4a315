import type Ionicons from '@expo/vector-icons/Ionicons';
import type { MessageTemplateId, ReminderType, Service } from '@/domain/entities';
import type { Tone } from './tokens';

/** Drawn from MaterialCommunityIcons. Every other icon is an Ionicon. */
const CLINICAL_ICON_NAMES = [
  'stethoscope',
  'needle',
  'shower-head',
  'content-cut',
  'shield-bug-outline',
  'medical-bag',
  'pill',
] as const;

type ClinicalIconName = (typeof CLINICAL_ICON_NAMES)[number];
export type IconName = ClinicalIconName | keyof typeof Ionicons.glyphMap;

export function isClinicalIconName(name: IconName): name is ClinicalIconName {
  return CLINICAL_ICON_NAMES.some((clinicalName) => clinicalName === name);
}

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CARE_APPEARANCES: Record<Service | ReminderType, Appearance> = {
  consultation: { icon: 'stethoscope', tone: 'primary' },
  vaccination: { icon: 'needle', tone: 'success' },
  bath: { icon: 'shower-head', tone: 'info' },
  grooming: { icon: 'content-cut', tone: 'accent' },
  deworming: { icon: 'shield-bug-outline', tone: 'warning' },
  surgery: { icon: 'medical-bag', tone: 'danger' },
  checkUp: { icon: 'stethoscope', tone: 'primary' },
  medication: { icon: 'pill', tone: 'accent' },
  followUp: { icon: 'clipboard-outline', tone: 'primary' },
};

export const MESSAGE_APPEARANCES: Record<MessageTemplateId | 'blank', Appearance> = {
  appointment: { icon: 'calendar-outline', tone: 'primary' },
  vaccination: CARE_APPEARANCES.vaccination,
  reminder: { icon: 'notifications-outline', tone: 'warning' },
  treatment: CARE_APPEARANCES.medication,
  pickup: CARE_APPEARANCES.bath,
  campaign: { icon: 'megaphone-outline', tone: 'success' },
  blank: { icon: 'chatbubble-ellipses-outline', tone: 'info' },
};
