import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CareTiles } from '@/components/common/CareTiles';
import type { FieldBinding } from '@/components/common/form/fieldBinding';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { SERVICES, type Service } from '@/domain/entities';

export function ServiceField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const selectedServices: Service[] = field.value;

  function toggleService(service: Service): void {
    field.onChange(
      selectedServices.includes(service)
        ? selectedServices.filter((other) => other !== service)
        : [...selectedServices, service],
    );
  }

  return (
    <FieldFrame label={t('appointments.services')} error={fieldState.error?.message}>
      <CareTiles
        role="checkbox"
        names={SERVICES}
        selectedNames={selectedServices}
        onPress={toggleService}
      />
    </FieldFrame>
  );
}
