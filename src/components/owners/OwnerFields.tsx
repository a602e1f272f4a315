import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/form/TextField';
import { Notice } from '@/components/common/Notice';
import { RegionSheet } from '@/components/settings/RegionSheet';
import { normalizePhoneNumber } from '@/domain/phoneNumbers';
import { useOwnersByPhoneQuery } from '@/hooks/owners';
import { useSettings } from '@/hooks/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeRegion } from '@/i18n/descriptions';
import type { OwnerEditorForm } from './useOwnerEditorForm';

interface OwnerFieldsProps {
  form: OwnerEditorForm;
  ownerId?: string;
  /** What the form offers when another owner has the typed phone. */
  existingOwnerLabel: string;
  onSelectExistingOwner: (ownerId: string) => void;
}

export function OwnerFields({
  form,
  ownerId,
  existingOwnerLabel,
  onSelectExistingOwner,
}: OwnerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const { control } = form;
  const regionSheet = useDisclosure();
  const phoneNumber = normalizePhoneNumber(useWatch({ control, name: 'phone' }), region);
  const existingOwner = useOwnersByPhoneQuery(phoneNumber?.e164).data?.find(
    ({ id }) => id !== ownerId,
  );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('owners.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        inputMode="tel"
        action={{ label: describeRegion(region), icon: 'globe-outline', onPress: regionSheet.open }}
        caption={
          phoneNumber?.isValid === false
            ? t('owners.phoneLooksWrong', { country: t(`regions.${region}`) })
            : t('owners.phoneCaption')
        }
      />
      {existingOwner && (
        <Notice
          message={t('owners.phoneExists', { name: existingOwner.name })}
          actions={[
            { label: existingOwnerLabel, onPress: () => onSelectExistingOwner(existingOwner.id) },
          ]}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
      />
      {regionSheet.isOpen && <RegionSheet onClose={regionSheet.close} />}
    </>
  );
}
