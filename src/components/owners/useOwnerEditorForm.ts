import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Owner } from '@/domain/entities';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { useSettings } from '@/hooks/settings';
import type { OwnerInput } from '@/services/owners';
import { buildOwnerSchema, type OwnerValues } from '@/validation/ownerSchema';

export type OwnerEditorForm = UseFormReturn<OwnerValues, unknown, OwnerInput>;

/** `owner` is a stored owner, or the values that a new one starts with. */
export function useOwnerEditorForm(owner: Partial<Owner>): OwnerEditorForm {
  const { region } = useSettings();
  return useForm({
    resolver: zodResolver(buildOwnerSchema(region)),
    defaultValues: {
      name: owner.name ?? '',
      phone: owner.phone ? formatPhoneNumber(owner.phone, region) : '',
      notes: owner.notes ?? '',
    },
  });
}
