import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/common/NotFoundState';
import { StackScreen } from '@/components/common/StackScreen';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <NotFoundState />
    </StackScreen>
  );
}
