import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colorTokens, radiusTokens } from '@/design/tokens';
import { Row } from './Row';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

/** Decorative: the screen also states the step in text. */
export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  return (
    <Row aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    height: 4,
    borderRadius: radiusTokens.pill,
    backgroundColor: colorTokens.divider,
  },
  reached: { backgroundColor: colorTokens.success },
});
