import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colorTokens, radiusTokens, type Tone } from '@/design/tokens';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressMeter({
  label,
  fraction,
  tone = 'success',
}: ProgressMeterProps): ReactElement {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, styles.track]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colorTokens[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radiusTokens.pill },
  track: { overflow: 'hidden', backgroundColor: colorTokens.divider },
});
