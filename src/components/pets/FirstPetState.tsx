import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';

interface FirstPetStateProps {
  isCompact?: boolean;
}

export function FirstPetState({ isCompact }: FirstPetStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      title={t('pets.empty.title')}
      message={t('pets.empty.message')}
    >
      <ActionButton label={t('pets.add')} icon="add" onPress={() => router.navigate('/pets/new')} />
      <ActionButton
        variant="text"
        label={t('pets.empty.import')}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}
