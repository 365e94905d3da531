/** Three evenly spaced, round axis values. */
export interface ChartScale {
  min: number;
  max: number;
  ticks: number[];
}

const ZERO_BASED_STEP_MULTIPLIERS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];
// Only the multiples of these steps are round numbers at any offset.
const OFFSET_STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns the smallest scale of two equal steps, of at least 0.5, that includes `minValue` and `maxValue`. */
export function createChartScale(minValue: number, maxValue: number): ChartScale {
  const minStep = Math.max((maxValue - minValue) / 2, 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));

  function getScale(step: number): ChartScale {
    const min = Math.floor(minValue / step) * step;
    return { min, max: min + 2 * step, ticks: [min, min + step, min + 2 * step] };
  }

  const multipliers = minValue === 0 ? ZERO_BASED_STEP_MULTIPLIERS : OFFSET_STEP_MULTIPLIERS;
  const steps = multipliers.map((multiplier) => multiplier * magnitude).filter((step) => step >= minStep);
  return steps.map(getScale).find((scale) => scale.max >= maxValue) ?? getScale(20 * magnitude);
}
