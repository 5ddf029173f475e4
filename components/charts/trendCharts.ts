import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';

import type { TrendPoint } from '@/lib/stats/trend';
import { formatCount, formatDay, formatHitRate } from '@/lib/text/format';

import { type ChartLabel, type ChartPoint, getFraction } from './chartGeometry';

const MIN_MONTH_LABEL_COUNT = 3;
const MAX_MONTH_LABEL_COUNT = 6;

interface TrendChart {
  summary: string;
  points: ChartPoint[];
  axisLabels: ChartLabel[];
}

interface PositionedPoint extends TrendPoint {
  fraction: number;
  /** "Jan 7" or "Week of Jan 3" */
  periodName: string;
}

function describePoint({ hitRate, periodName }: PositionedPoint): string {
  return `${formatHitRate(hitRate)} (${periodName})`;
}

function selectEndpoints(points: readonly PositionedPoint[]): PositionedPoint[] {
  return points.filter((_, index) => index === 0 || index === points.length - 1);
}

function summarizeTrend(points: readonly PositionedPoint[]): string {
  const endpoints = selectEndpoints(points).map(describePoint).join(' to ');
  if (points.length === 1) return `${endpoints}.`;
  const hitRates = points.map(({ hitRate }) => hitRate);
  const highest = formatHitRate(Math.max(...hitRates));
  const lowest = formatHitRate(Math.min(...hitRates));
  return `from ${endpoints}. Highest ${highest}, lowest ${lowest}.`;
}

function buildChart(title: string, points: readonly PositionedPoint[], now: Date): TrendChart {
  return {
    summary: `${title}: ${summarizeTrend(points)}`,
    points: points.map(({ fraction, periodName, hitRate, repCount }) => ({
      fraction,
      percentage: hitRate,
      text: `${periodName} · ${formatHitRate(hitRate)} of ${formatCount(repCount, 'rep')}`,
    })),
    axisLabels: selectEndpoints(points).map(({ fraction, startedAt }) => ({
      fraction,
      text: formatDay(startedAt, now),
    })),
  };
}

/** Sessions are evenly spaced, whatever the time between them. */
export function buildSessionChart(trend: readonly TrendPoint[], now: Date): TrendChart {
  const points = trend.map((point, index) => ({
    ...point,
    fraction: getFraction(index, 0, trend.length - 1),
    periodName: formatDay(point.startedAt, now),
  }));
  return buildChart('Hit rate by session', points, now);
}

/** Weeks are on a time scale, so a break in training shows as a longer line segment. */
export function buildWeeklyChart(trend: readonly TrendPoint[], now: Date): TrendChart {
  const startTimesMs = trend.map(({ startedAt }) => Date.parse(startedAt));
  const start = Math.min(...startTimesMs);
  const end = Math.max(...startTimesMs);
  const points = trend.map((point) => ({
    ...point,
    fraction: getFraction(Date.parse(point.startedAt), start, end),
    periodName: `Week of ${format(point.startedAt, 'MMM d')}`,
  }));
  const chart = buildChart('Hit rate by week', points, now);

  const months = eachMonthOfInterval({ start, end }).filter((month) => month.getTime() >= start);
  if (months.length < MIN_MONTH_LABEL_COUNT) return chart;
  const step = Math.ceil(months.length / MAX_MONTH_LABEL_COUNT);
  const axisLabels = months
    .filter((_, index) => index % step === 0)
    .map((month) => ({
      fraction: getFraction(month.getTime(), start, end),
      text: format(month, 'MMM'),
    }));
  return { ...chart, axisLabels };
}
