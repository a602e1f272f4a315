import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { findRebookingWeekCount, type VisitCareType } from '@/domain/visits';
import { useSettings } from '@/hooks/settings';
import { formatAmount, formatDecimalInput } from '@/i18n/numberFormats';
import type { VisitCare, VisitDraft } from '@/services/visitDraft';
import type { VisitInput } from '@/services/visits';
import { visitSchema, type VisitValues } from '@/validation/visitSchema';

export type VisitForm = UseFormReturn<VisitValues, unknown, Omit<VisitInput, 'appointmentId'>>;

function toCareValues({
  title,
  lotNumber,
  intervalDays,
}: VisitCare): VisitValues['care'][VisitCareType] {
  return { title: title ?? '', lotNumber: lotNumber ?? '', intervalDays: String(intervalDays) };
}

export function useVisitForm({ appointment, weightKg, care, rebooking }: VisitDraft): VisitForm {
  const { region } = useSettings();
  const { services, priceMinorUnits, isPaid, notes } = appointment;

  return useForm({
    resolver: zodResolver(visitSchema),
    defaultValues: {
      services,
      weightKg: formatDecimalInput(weightKg, region),
      priceMinorUnits: priceMinorUnits === null ? '' : formatAmount(priceMinorUnits, region),
      // Most visits are paid on the spot.
      isPaid: isPaid || priceMinorUnits === null,
      notes: notes ?? '',
      care: {
        vaccination: toCareValues(care.vaccination),
        deworming: toCareValues(care.deworming),
        bath: toCareValues(care.bath),
      },
      rebookingWeekCount: rebooking && findRebookingWeekCount(appointment, rebooking),
    },
  });
}
