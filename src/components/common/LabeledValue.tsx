import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';

interface LabeledValueProps {
  label: string;
  value: string | null;
}

export function LabeledValue({ label, value }: LabeledValueProps): ReactElement | null {
  if (!value) return null;
  return (
    <Column>
      <AppText variant="caption">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  );
}
