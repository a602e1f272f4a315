import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServiceField } from '@/components/appointments/ServiceField';
import { DoseFields } from '@/components/care/DoseFields';
import { NextCareField } from '@/components/care/NextCareField';
import { showCareToast } from '@/components/care/showCareToast';
import { cardStyles } from '@/components/common/Card';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { Grid } from '@/components/common/Grid';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { WeightField } from '@/components/weights/WeightField';
import { spaceTokens } from '@/design/tokens';
import { DOSE_TYPES } from '@/domain/entities';
import { getVisitDate, type VisitCareType } from '@/domain/visits';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSaveVisit } from '@/hooks/visits';
import type { CareResult } from '@/services/careRecords';
import type { VisitDraft } from '@/services/visitDraft';
import type { VisitSheetRequest } from '@/stores/visitSheetStore';
import { PriceField } from './PriceField';
import { RebookingField } from './RebookingField';
import { useVisitForm } from './useVisitForm';

interface VisitSheetProps {
  draft: VisitDraft;
  request: VisitSheetRequest;
  onClose: () => void;
}

export function VisitSheet({ draft, request, onClose }: VisitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id: appointmentId, pet, notes } = draft.appointment;
  const form = useVisitForm(draft);
  const { control } = form;
  const services = useWatch({ control, name: 'services' });
  const careErrors = form.formState.errors.care;
  const saveVisit = useSaveVisit();
  const serviceField = useDisclosure(request.isWalkIn);
  const notesField = useDisclosure(notes !== null);

  /** An invalid field stays visible after its service is unticked, or Save would fail silently. */
  function isCareShown(type: VisitCareType): boolean {
    return services.includes(type) || careErrors?.[type] !== undefined;
  }

  function dismissSheet(): void {
    onClose();
    request.onDismiss?.();
  }

  function handleSaved(result: CareResult): void {
    onClose();
    showCareToast(result);
  }

  return (
    <FormSheet
      title={t('visits.title')}
      subtitle={t('visits.subtitle', { name: pet.name })}
      leading={<PetAvatar pet={pet} size={46} />}
      submitLabel={t('care.save')}
      form={form}
      onSubmit={(input) => saveVisit({ ...input, appointmentId })}
      onSaved={handleSaved}
      onClose={dismissSheet}
    >
      {serviceField.isOpen && <ServiceField control={control} name="services" />}
      <Grid minCellWidth={130} gap="md">
        <WeightField control={control} name="weightKg" />
        <PriceField form={form} />
      </Grid>
      <FormProvider {...form}>
        {DOSE_TYPES.filter(isCareShown).map((type) => (
          <View key={type} style={[cardStyles.inset, styles.dose]}>
            <DoseFields
              pet={pet}
              type={type}
              namePrefix={`care.${type}.`}
              performedOn={getVisitDate(draft.appointment)}
            />
            {type === 'vaccination' && (
              <LinkButton
                isInline
                icon="add"
                label={t('visits.anotherVaccine')}
                onPress={() =>
                  router.navigate({ pathname: '/care-records/new', params: { petId: pet.id } })
                }
              />
            )}
          </View>
        ))}
        {isCareShown('bath') && (
          <NextCareField
            type="bath"
            name="care.bath.intervalDays"
            performedOn={getVisitDate(draft.appointment)}
          />
        )}
      </FormProvider>
      <RebookingField form={form} draft={draft} />
      {notesField.isOpen && (
        <TextField
          control={control}
          name="notes"
          label={t('common.notes')}
          multiline
          autoFocus={notes === null}
          caption={t('appointments.notesCaption')}
        />
      )}
      <Row wrap gap="lg" lineGap="none" style={styles.links}>
        {!notesField.isOpen && (
          <LinkButton icon="add" label={t('common.notes')} onPress={notesField.open} />
        )}
        <LinkButton
          icon="add"
          label={t('treatments.treatment')}
          onPress={() =>
            router.navigate({ pathname: '/treatments/new', params: { petId: pet.id } })
          }
        />
        {!serviceField.isOpen && (
          <LinkButton icon="add" label={t('appointments.services')} onPress={serviceField.open} />
        )}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  dose: { gap: spaceTokens.md, padding: spaceTokens.md },
  links: { marginVertical: -spaceTokens.sm },
});
