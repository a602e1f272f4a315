import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { RecordLoader } from '@/components/common/RecordLoader';
import { StackScreen } from '@/components/common/StackScreen';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useAddressBook } from '@/hooks/contacts';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export default function ContactImportRoute(): ReactElement {
  const { t } = useTranslation();
  const { contactReader, systemSettings } = useDependencies();
  const { query, requestAgain } = useAddressBook();

  const accessExtension = useAsyncAction(async () => {
    await contactReader.presentAccessPicker();
    await query.refetch();
  });

  return (
    <RecordLoader title={t('contacts.screenTitle')} query={query}>
      {({ permission, contacts }) =>
        permission === 'denied' || permission === 'blocked' ? (
          <StackScreen title={t('contacts.screenTitle')}>
            <EmptyState
              appearance={{ icon: 'lock-closed', tone: 'warning' }}
              title={t('contacts.noPermission')}
              message={t(`contacts.${permission}`)}
            >
              {permission === 'denied' ? (
                <ActionButton label={t('contacts.allow')} onPress={requestAgain} />
              ) : (
                <ActionButton
                  label={t('common.openSettings')}
                  onPress={systemSettings.openAppSettings}
                />
              )}
              <ActionButton
                variant="text"
                label={t('contacts.typeInstead')}
                onPress={() => router.replace('/owners/new')}
              />
            </EmptyState>
          </StackScreen>
        ) : (
          <ContactPicker
            contacts={contacts}
            onExtendAccess={permission === 'limited' ? accessExtension.run : undefined}
          />
        )
      }
    </RecordLoader>
  );
}
