import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useNotificationPermissionQuery } from '@/hooks/notifications';

export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies();
  const { data: permission } = useNotificationPermissionQuery();

  if (!permission || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message={t('notifications.disabled')}
      actions={[{ label: t('common.openSettings'), onPress: systemSettings.openAppSettings }]}
    />
  );
}
