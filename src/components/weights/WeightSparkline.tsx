import type { ReactElement } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { colorTokens } from '@/design/tokens';
import type { WeightMeasurement } from '@/domain/entities';
import { plotWeights } from './plotWeights';

interface WeightSparklineProps {
  measurements: WeightMeasurement[];
}

const AREA = { width: 24, height: 14, padding: 2 };

export function WeightSparkline({ measurements }: WeightSparklineProps): ReactElement | null {
  if (measurements.length < 2) return null;
  return (
    <Svg width={AREA.width} height={AREA.height} aria-hidden>
      <Polyline
        points={plotWeights(measurements, AREA).join(' ')}
        fill="none"
        stroke={colorTokens.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
