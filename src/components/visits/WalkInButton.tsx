import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { playSuccessHaptic } from '@/components/common/playSuccessHaptic';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAttendWalkIn } from '@/hooks/visits';
import { openVisitSheet } from '@/stores/visitSheetStore';

interface WalkInButtonProps {
  petId: string;
}

export function WalkInButton({ petId }: WalkInButtonProps): ReactElement {
  const { t } = useTranslation();
  const attendWalkIn = useAttendWalkIn();

  const walkIn = useAsyncAction(
    async () => {
      const appointmentId = await attendWalkIn(petId);
      playSuccessHaptic();
      openVisitSheet({ appointmentId, isWalkIn: true });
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
