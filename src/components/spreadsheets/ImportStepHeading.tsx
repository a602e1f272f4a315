import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { StepIndicator } from '@/components/common/StepIndicator';

interface ImportStepHeadingProps {
  stepIndex: number;
  message: string;
}

const STEP_COUNT = 3;

export function ImportStepHeading({ stepIndex, message }: ImportStepHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <AppText variant="caption">
        {t('common.step', { step: stepIndex + 1, stepCount: STEP_COUNT })}
      </AppText>
      <StepIndicator stepIndex={stepIndex} stepCount={STEP_COUNT} />
      <AppText color="neutral">{message}</AppText>
    </Column>
  );
}
