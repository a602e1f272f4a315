import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { colorTokens } from '@/design/tokens';

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
}

const SIZE = 52;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 23, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({ doneCount, totalCount }: ProgressRingProps): ReactElement {
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colorTokens.dividerOnDark} />
        {doneCount > 0 && (
          <Circle
            {...RING}
            stroke={colorTokens.progressOnDark}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <AppText variant="pill" color="surface" maxFontSizeMultiplier={1}>
        {doneCount}/{totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
