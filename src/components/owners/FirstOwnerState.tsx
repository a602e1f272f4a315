import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';

export function FirstOwnerState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      appearance={{ icon: 'people', tone: 'primary' }}
      title={t('owners.empty.title')}
      message={t('owners.empty.message')}
    >
      <ActionButton
        label={t('owners.add')}
        icon="add"
        onPress={() => router.navigate('/owners/new')}
      />
      <ActionButton
        variant="text"
        label={t('contacts.title')}
        onPress={() => router.navigate('/owners/contacts')}
      />
    </EmptyState>
  );
}
