import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { inactiveDaysSchema } from '@/validation/settingsSchema';

interface InactiveDaysSheetProps {
  onClose: () => void;
}

export function InactiveDaysSheet({ onClose }: InactiveDaysSheetProps): ReactElement {
  const { t } = useTranslation();
  const { inactiveDays } = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    resolver: zodResolver(inactiveDaysSchema),
    defaultValues: { inactiveDays: String(inactiveDays) },
  });

  return (
    <FormSheet
      title={t('sendList.campaign.title')}
      submitLabel={t('common.saveChanges')}
      form={form}
      onSubmit={updateSettings}
      onSaved={onClose}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="inactiveDays"
        label={t('sendList.campaign.period')}
        unit={t('units.dayUnit')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
