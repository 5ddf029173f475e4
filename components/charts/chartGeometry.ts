import minBy from 'lodash/minBy';

/** Keeps the selected dot inside the drawing at 0%, at 100% and at both ends. */
const PLOT_INSET = 8;

export const GRID_PERCENTAGES = [100, 50, 0];

export interface ChartLabel {
  /** The horizontal position, from 0 at the left to 1 at the right. */
  fraction: number;
  text: string;
}

export interface ChartPoint extends ChartLabel {
  percentage: number;
}

/** The position of `value` between `min` and `max`. A single value is centred. */
export function getFraction(value: number, min: number, max: number): number {
  return max === min ? 0.5 : (value - min) / (max - min);
}

export function getPlotX(fraction: number, width: number): number {
  return PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
}

export function getPlotY(percentage: number, height: number): number {
  return PLOT_INSET + (1 - percentage / 100) * (height - 2 * PLOT_INSET);
}

export function findNearestIndex(points: readonly ChartPoint[], x: number, width: number): number {
  const nearest = minBy(points, ({ fraction }) => Math.abs(getPlotX(fraction, width) - x));
  return nearest ? points.indexOf(nearest) : 0;
}
