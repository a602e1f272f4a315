import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { useAcquireProMutation, useProductQuery } from '@/hooks/billing';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { joinDetails } from '@/i18n/listFormats';

interface PurchaseActionsProps {
  onAcquired: () => void;
}

export function PurchaseActions({ onAcquired }: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const { data: product } = useProductQuery();
  const {
    mutateAsync,
    isPending,
    isError,
    data: isGranted,
    variables: method,
  } = useAcquireProMutation();

  async function acquire(selectedMethod: 'buy' | 'restore'): Promise<void> {
    // A rejection shows through `isError`.
    if (await mutateAsync(selectedMethod).catch(() => false)) onAcquired();
  }

  const acquisition = useAsyncAction(acquire);

  return (
    <>
      {isError && <Notice tone="danger" message={t('plans.storeUnreachable')} />}
      {isGranted === false && <Notice tone="warning" message={t(`plans.notGranted.${method}`)} />}
      <ActionButton
        label={joinDetails([t('plans.buy'), product?.displayPrice])}
        isLoading={isPending && method === 'buy'}
        isDisabled={isPending}
        onPress={() => acquisition.run('buy')}
      />
      <AppText variant="caption" isCentered>
        {t('plans.singlePayment')}
      </AppText>
      <ActionButton
        variant="text"
        label={t('plans.restore')}
        isLoading={isPending && method === 'restore'}
        isDisabled={isPending}
        onPress={() => acquisition.run('restore')}
      />
    </>
  );
}
