import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { BottomSheet } from '@/components/common/BottomSheet';
import { TextField } from '@/components/common/form/TextField';
import { IconBadge } from '@/components/common/IconBadge';
import { Notice } from '@/components/common/Notice';
import { MONTHS_PER_YEAR } from '@/domain/ages';
import { countMonthsBetween } from '@/domain/dates';
import type { PetDetail } from '@/domain/entities';
import { useSettings } from '@/hooks/settings';
import { useSuggestionSession } from '@/hooks/suggestions';
import { useToday } from '@/hooks/useClock';
import { formatDecimalInput } from '@/i18n/numberFormats';
import { assistantSchema } from '@/validation/assistantSchema';
import { PatientFields } from './PatientFields';
import { SuggestionResult } from './SuggestionResult';

interface AssistantProps {
  pet: PetDetail;
  /** The component stays mounted while its sheet is closed, so that the symptoms survive. */
  isOpen: boolean;
  onCopy: (diagnosis: string) => void;
  onClose: () => void;
}

export function Assistant({ pet, isOpen, onCopy, onClose }: AssistantProps): ReactElement | null {
  const { t } = useTranslation();
  const { region } = useSettings();
  const today = useToday();
  const { state, request, reset } = useSuggestionSession(pet.ownerName, isOpen);
  const [selectedDifferential, setSelectedDifferential] = useState('');
  const ageYears = pet.birthDate
    ? Number((countMonthsBetween(pet.birthDate, today) / MONTHS_PER_YEAR).toFixed(1))
    : null;
  const form = useForm({
    resolver: zodResolver(assistantSchema),
    defaultValues: {
      species: pet.species,
      breed: pet.breed ?? '',
      ageYears: formatDecimalInput(ageYears, region),
      weightKg: formatDecimalInput(pet.weightKg, region),
      symptoms: '',
    },
  });

  const differentials = state.status === 'success' ? state.suggestions.differentials : [];
  const diagnosis = differentials.includes(selectedDifferential)
    ? selectedDifferential
    : differentials[0];
  const submit = form.handleSubmit(request);

  function renderFooter(): ReactElement {
    if (diagnosis)
      return <ActionButton label={t('assistant.copy')} onPress={() => onCopy(diagnosis)} />;
    if (state.status === 'loading')
      return <ActionButton variant="soft" label={t('common.cancel')} onPress={reset} />;
    return (
      <ActionButton
        icon="sparkles"
        label={t(state.status === 'idle' ? 'assistant.request' : 'common.retry')}
        isDisabled={state.status === 'notConfigured'}
        onPress={submit}
      />
    );
  }

  if (!isOpen) return null;
  return (
    <BottomSheet
      title={t('assistant.title')}
      subtitle={t('assistant.privacy')}
      leading={<IconBadge icon="sparkles" tone="accent" size={44} />}
      footer={renderFooter()}
      onClose={onClose}
    >
      <PatientFields control={form.control} />
      <TextField
        control={form.control}
        name="symptoms"
        label={t('assistant.symptoms')}
        placeholder={t('assistant.symptomsExample')}
        action={
          diagnosis
            ? { label: t('assistant.requestAgain'), icon: 'refresh', onPress: submit }
            : undefined
        }
        multiline
      />
      <SuggestionResult
        state={state}
        selectedDifferential={diagnosis}
        onSelect={setSelectedDifferential}
      />
      <Notice tone="warning" message={t('assistant.disclaimer')} />
    </BottomSheet>
  );
}
