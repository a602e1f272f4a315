import { countDaysBetween } from '@/domain/dates';
import type { WeightMeasurement } from '@/domain/entities';

interface PlotArea {
  width: number;
  height: number;
  padding: number;
}

/** Equal values sit in the middle of the axis. */
function scaleValues(values: number[], length: number, padding: number): number[] {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return values.map(
    (value) => padding + (length - 2 * padding) * (span === 0 ? 0.5 : (value - minimum) / span),
  );
}

/** Returns an `[x, y]` point for each measurement, with time to scale on the x axis. */
export function plotWeights(
  measurements: WeightMeasurement[],
  { width, height, padding }: PlotArea,
): [number, number][] {
  const referenceDate = measurements[0]?.measuredOn ?? '';
  const xValues = scaleValues(
    measurements.map(({ measuredOn }) => countDaysBetween(referenceDate, measuredOn)),
    width,
    padding,
  );
  const yValues = scaleValues(
    measurements.map(({ weightKg }) => -weightKg),
    height,
    padding,
  );
  return xValues.map((x, index) => [x, yValues[index] ?? 0]);
}
