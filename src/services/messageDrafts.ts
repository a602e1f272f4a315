import { getDatePart, getTimePart } from '@/domain/dates';
import type {
  AppointmentWithPet,
  MessageTemplateId,
  PetSummary,
  ReminderType,
  ReminderWithPet,
  Treatment,
} from '@/domain/entities';
import type { MessageDraft, MessageValues } from '@/domain/messages';
import type { OwnerContact } from '@/domain/owners';
import { t } from '@/i18n';
import { describeMedicationCourse, describeServices } from '@/i18n/descriptions';
import { joinWithAnd } from '@/i18n/listFormats';

const REMINDER_TEMPLATE_IDS: Partial<Record<ReminderType, MessageTemplateId>> = {
  vaccination: 'vaccination',
  medication: 'treatment',
};

function buildPetDraft(
  templateId: MessageTemplateId,
  pet: PetSummary,
  values: MessageValues,
): MessageDraft {
  return {
    templateId,
    ownerId: pet.ownerId,
    phone: pet.ownerPhone,
    values: { owner: pet.ownerName, pet: pet.name, ...values },
  };
}

function getAppointmentValues({ start, services }: AppointmentWithPet): MessageValues {
  return {
    date: getDatePart(start),
    time: getTimePart(start),
    services: describeServices(services).toLowerCase(),
  };
}

export function buildConfirmationDraft(appointment: AppointmentWithPet): MessageDraft {
  return {
    ...buildPetDraft('appointment', appointment.pet, getAppointmentValues(appointment)),
    appointmentId: appointment.id,
  };
}

export function buildPickupDraft(appointment: AppointmentWithPet): MessageDraft {
  return buildPetDraft('pickup', appointment.pet, getAppointmentValues(appointment));
}

export function buildReminderDraft({
  id,
  type,
  title,
  dueDate,
  pet,
}: ReminderWithPet): MessageDraft {
  return {
    ...buildPetDraft(REMINDER_TEMPLATE_IDS[type] ?? 'reminder', pet, {
      date: dueDate,
      services: title,
    }),
    reminderId: id,
  };
}

export function buildTreatmentDraft(
  { startDate, medications }: Treatment,
  pet: PetSummary,
): MessageDraft {
  return buildPetDraft('treatment', pet, {
    date: startDate,
    services: joinWithAnd(medications.map(describeMedicationCourse)),
  });
}

export function buildCampaignDraft(owner: OwnerContact, petNames: string[]): MessageDraft {
  return {
    templateId: 'campaign',
    ownerId: owner.id,
    phone: owner.phone,
    values: { owner: owner.name, pet: joinWithAnd(petNames) || t('messages.unnamedPet') },
  };
}

export function buildBlankDraft(owner: OwnerContact): MessageDraft {
  return { templateId: null, ownerId: owner.id, phone: owner.phone, values: {} };
}
