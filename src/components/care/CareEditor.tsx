import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CareTiles } from '@/components/common/CareTiles';
import { DateInput } from '@/components/common/form/DateInput';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { goBack } from '@/components/common/goBack';
import { PetBanner } from '@/components/pets/PetBanner';
import { DOSE_TYPES, type CareRecord, type DoseType } from '@/domain/entities';
import { getCareIntervalDays, SUGGESTED_INTERVAL_DAYS } from '@/domain/reminders';
import { useDeleteCareRecord, useRecordCare } from '@/hooks/careRecords';
import { usePetQuery } from '@/hooks/pets';
import { useToday } from '@/hooks/useClock';
import type { CareResult } from '@/services/careRecords';
import { buildCareSchema } from '@/validation/careSchema';
import { DoseFields } from './DoseFields';
import { NextCareField } from './NextCareField';
import { showCareToast } from './showCareToast';

interface CareEditorProps {
  petId: string;
  /** Absent for a new record. */
  record?: CareRecord;
}

export function CareEditor({ petId, record }: CareEditorProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: pet } = usePetQuery(petId);
  const recordCare = useRecordCare();
  const deleteCareRecord = useDeleteCareRecord();
  const form = useForm({
    resolver: zodResolver(buildCareSchema(today)),
    defaultValues: {
      petId,
      type: record?.type ?? 'vaccination',
      title: record?.title ?? '',
      performedOn: record?.performedOn ?? today,
      lotNumber: record?.lotNumber ?? '',
      intervalDays: String(
        record ? getCareIntervalDays(record) : SUGGESTED_INTERVAL_DAYS.vaccination,
      ),
    },
  });
  const { control, setValue } = form;
  const [type, performedOn] = useWatch({ control, name: ['type', 'performedOn'] });
  const doseType = DOSE_TYPES.find((candidate) => candidate === type);

  function selectType(selectedType: DoseType): void {
    if (selectedType === type) return;
    setValue('type', selectedType, { shouldDirty: true });
    if (!record) {
      setValue('title', '');
      setValue('lotNumber', '');
    }
    setValue('intervalDays', String(SUGGESTED_INTERVAL_DAYS[selectedType]));
  }

  function handleSaved(result: CareResult): void {
    goBack();
    showCareToast(result);
  }

  return (
    <FormScreen
      title={t(record ? 'care.edit' : 'care.new')}
      submitLabel={t('care.save')}
      form={form}
      onSubmit={(input) => recordCare({ ...input, id: record?.id })}
      onSaved={handleSaved}
      deletion={
        record && {
          label: t('care.delete'),
          message: t('care.deleteMessage'),
          successMessage: t('care.deleted'),
          onDelete: () => deleteCareRecord(record.id),
        }
      }
    >
      {pet && <PetBanner pet={pet} />}
      {doseType && (
        <CareTiles
          role="radio"
          names={DOSE_TYPES}
          selectedNames={[doseType]}
          onPress={selectType}
        />
      )}
      <DateInput
        control={control}
        name="performedOn"
        label={t('common.date')}
        maximumDate={today}
      />
      <FormProvider {...form}>
        {doseType ? (
          pet && <DoseFields pet={pet} type={doseType} performedOn={performedOn} />
        ) : (
          <>
            <TextField control={control} name="title" label={t('reminders.fields.title')} />
            <NextCareField type={type} name="intervalDays" performedOn={performedOn} />
          </>
        )}
      </FormProvider>
    </FormScreen>
  );
}
