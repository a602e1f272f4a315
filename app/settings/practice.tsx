import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { TimeInput } from '@/components/common/form/TimeInput';
import { goBackWithToast } from '@/components/common/goBack';
import { Grid } from '@/components/common/Grid';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { practiceSchema } from '@/validation/settingsSchema';

export default function PracticeSettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const form = useForm({ resolver: zodResolver(practiceSchema), defaultValues: useSettings() });
  const { control } = form;

  return (
    <FormScreen
      title={t('settings.practice.title')}
      submitLabel={t('common.saveChanges')}
      form={form}
      onSubmit={updateSettings}
      onSaved={() => goBackWithToast(t('settings.saved'))}
    >
      <TextField
        control={control}
        name="practiceName"
        label={t('settings.practice.name')}
        caption={t('settings.practice.nameCaption')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="practicePhone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="practitionerName"
        label={t('settings.practice.practitioner')}
        caption={t('settings.practice.practitionerCaption')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="licenseNumber"
        label={t('settings.practice.license')}
        placeholder={t('common.optional')}
        autoCorrect={false}
      />
      <Grid minCellWidth={130} gap="md">
        <TimeInput control={control} name="openingTime" label={t('settings.practice.opening')} />
        <TimeInput control={control} name="closingTime" label={t('settings.practice.closing')} />
      </Grid>
    </FormScreen>
  );
}
