import { buildSessionChart, buildWeeklyChart } from './trendCharts';

const NOW = new Date('2027-01-09T20:00');

function buildPoint(localDate: string, hitRate = 50) {
  return { startedAt: new Date(`${localDate}T00:00`).toISOString(), hitRate, repCount: 10 };
}

describe('buildSessionChart', () => {
  const trend = [
    buildPoint('2026-12-01', 40),
    buildPoint('2027-01-08', 90),
    buildPoint('2027-01-09', 70),
  ];

  it('spaces sessions evenly', () => {
    expect(buildSessionChart(trend, NOW).points.map(({ fraction }) => fraction)).toEqual([
      0, 0.5, 1,
    ]);
  });

  it('centres a single point', () => {
    expect(buildSessionChart([buildPoint('2027-01-09')], NOW).points).toMatchObject([
      { fraction: 0.5 },
    ]);
  });

  it('summarizes the endpoints and the extremes', () => {
    expect(buildSessionChart(trend, NOW).summary).toBe(
      'Hit rate by session: from 40% (Dec 1) to 70% (Today). Highest 90%, lowest 40%.',
    );
  });

  it('summarizes a single point without a change', () => {
    expect(buildSessionChart([buildPoint('2027-01-09')], NOW).summary).toBe(
      'Hit rate by session: 50% (Today).',
    );
  });
});

describe('buildWeeklyChart', () => {
  function buildChart(...localDates: string[]) {
    const trend = localDates.map((localDate) => buildPoint(localDate));
    return buildWeeklyChart(trend, NOW);
  }

  it('spaces weeks by the time between them', () => {
    expect(buildChart('2026-12-06', '2026-12-13', '2027-01-03').points[1]?.fraction).toBe(0.25);
  });

  it('labels a few weeks with their dates', () => {
    const { axisLabels } = buildChart('2026-12-06', '2027-01-03');

    expect(axisLabels.map(({ text }) => text)).toEqual(['Dec 6', 'Jan 3']);
  });

  it('labels a full season with every second month', () => {
    const { axisLabels } = buildChart('2025-05-01', '2026-04-26');

    expect(axisLabels.map(({ text }) => text)).toEqual(['May', 'Jul', 'Sep', 'Nov', 'Jan', 'Mar']);
  });
});
