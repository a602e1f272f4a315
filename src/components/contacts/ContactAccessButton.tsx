import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import type { ContactPermission } from '@/dependencies/contactReader';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface ContactAccessButtonProps {
  onGranted: () => void;
}

/** Asks for permission first, so that a refusal leaves the user on the form, with an explanation. */
export function ContactAccessButton({ onGranted }: ContactAccessButtonProps): ReactElement {
  const { t } = useTranslation();
  const { contactReader, systemSettings } = useDependencies();
  const [permission, setPermission] = useState<ContactPermission>();

  const request = useAsyncAction(async () => {
    const result = await contactReader.requestPermission();
    setPermission(result);
    if (result === 'granted' || result === 'limited') onGranted();
  });

  return (
    <>
      <ActionButton
        variant="soft"
        icon="people-outline"
        label={t('contacts.title')}
        onPress={request.run}
      />
      {permission === 'denied' && <Notice tone="warning" message={t('contacts.denied')} />}
      {permission === 'blocked' && (
        <Notice
          tone="warning"
          message={t('contacts.blocked')}
          actions={[{ label: t('common.openSettings'), onPress: systemSettings.openAppSettings }]}
        />
      )}
    </>
  );
}
