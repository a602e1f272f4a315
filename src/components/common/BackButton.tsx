import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from './goBack';
import { RoundButton } from './RoundButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoundButton
      label={t('common.back')}
      icon="chevron-back"
      color="surface"
      background="primary"
      onPress={goBack}
    />
  );
}
