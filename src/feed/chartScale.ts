export const CHART_SECTIONS = 2;

export interface ChartScale {
  /** The values at the axis' lines, from the bottom up. */
  ticks: number[];
  span: number;
  /** From 0 at the bottom to `span` at the top. */
  heightOf: (value: number) => number;
}

/** An axis that holds all the values, with its lines on multiples of `grain`. */
export function chartScale(values: number[], grain: number, leastOnTop = false): ChartScale {
  const least = Math.floor(Math.min(...values) / grain) * grain;
  const grains = Math.ceil((Math.max(...values) - least) / grain / CHART_SECTIONS);
  const step = Math.max(grains, 1) * grain;
  const span = step * CHART_SECTIONS;
  const ticks = Array.from({ length: CHART_SECTIONS + 1 }, (_, line) => least + line * step);
  return {
    ticks: leastOnTop ? ticks.reverse() : ticks,
    span,
    heightOf: (value) => (leastOnTop ? least + span - value : value - least),
  };
}
