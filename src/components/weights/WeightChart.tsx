import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import { colorTokens, spaceTokens } from '@/design/tokens';
import type { WeightMeasurement } from '@/domain/entities';
import { useSettings } from '@/hooks/settings';
import { formatDate } from '@/i18n/dateFormats';
import { formatWeight } from '@/i18n/numberFormats';
import { plotWeights } from './plotWeights';

interface WeightChartProps {
  /** Newest first. */
  measurements: WeightMeasurement[];
}

const AREA = { width: 326, height: 120, padding: 8 };
const BASELINE_Y = 140;

export function WeightChart({ measurements }: WeightChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { region } = useSettings();
  const [latest] = measurements;
  const earliest = measurements.at(-1);
  if (!latest || !earliest) return null;

  const weights = measurements.map(({ weightKg }) => weightKg);
  const range = t('weights.range', {
    minimum: formatWeight(Math.min(...weights), region),
    maximum: formatWeight(Math.max(...weights), region),
  });
  const points = plotWeights(measurements, AREA);
  const baselinePoints = points.map(([x]) => [x, BASELINE_Y]).reverse();

  return (
    <Card style={styles.card}>
      <Column>
        <AppText variant="title">{formatWeight(latest.weightKg, region)}</AppText>
        <AppText variant="caption">{latest === earliest ? t('weights.single') : range}</AppText>
      </Column>
      {latest !== earliest && (
        <Column gap="sm">
          <View accessible role="img" aria-label={t('weights.chart')} style={styles.plot}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${AREA.width} ${BASELINE_Y}`}>
              <Polygon
                points={[...points, ...baselinePoints].join(' ')}
                fill={colorTokens.primarySoft}
              />
              <Polyline
                points={points.join(' ')}
                fill="none"
                stroke={colorTokens.primary}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {points.map(([x, y], index) => (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={4}
                  fill={colorTokens.surface}
                  stroke={colorTokens.primary}
                  strokeWidth={2.5}
                />
              ))}
            </Svg>
          </View>
          <Row justify="space-between">
            <AppText variant="caption">{formatDate(earliest.measuredOn)}</AppText>
            <AppText variant="caption">{formatDate(latest.measuredOn)}</AppText>
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: spaceTokens.lg },
  plot: { aspectRatio: AREA.width / BASELINE_Y },
});
