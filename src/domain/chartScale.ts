/** Three evenly spaced, round axis values. */
export interface ChartScale {
  min: number;
  max: number;
  ticks: number[];
}

const STEP_MULTIPLIERS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10, 15];

/** Returns the smallest scale of two equal steps, of at least 0.5, that includes `minValue` and `maxValue`. */
export function createChartScale(minValue: number, maxValue: number): ChartScale {
  const minStep = Math.max((maxValue - minValue) / 2, 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));

  function getScale(step: number): ChartScale {
    const min = Math.floor(minValue / step) * step;
    return { min, max: min + 2 * step, ticks: [min, min + step, min + 2 * step] };
  }

  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).filter(
    (step) => step >= minStep,
  );
  return steps.map(getScale).find((scale) => scale.max >= maxValue) ?? getScale(20 * magnitude);
}
