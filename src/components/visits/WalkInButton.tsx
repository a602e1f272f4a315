import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { playSuccessHaptic } from '@/components/common/playSuccessHaptic';
import { showToast } from '@/components/common/showToast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAttendNow, useUndoArrival } from '@/hooks/visits';
import type { Arrival } from '@/services/visits';
import { openVisitSheet } from '@/stores/visitSheetStore';

interface WalkInButtonProps {
  petId: string;
}

export function WalkInButton({ petId }: WalkInButtonProps): ReactElement {
  const { t } = useTranslation();
  const attendNow = useAttendNow();
  const undo = useAsyncAction(useUndoArrival());

  function offerUndo(arrival: Arrival): void {
    showToast(t('visits.title'), {
      actions: [{ label: t('common.undo'), onPress: () => undo.run(arrival) }],
    });
  }

  const walkIn = useAsyncAction(
    async () => {
      const arrival = await attendNow(petId);
      playSuccessHaptic();
      openVisitSheet({ ...arrival, onDismiss: () => offerUndo(arrival) });
    },
    { hasCooldown: true },
  );

  return (
    <ActionButton
      variant="soft"
      icon="stethoscope"
      label={t('visits.walkIn')}
      onPress={walkIn.run}
    />
  );
}
