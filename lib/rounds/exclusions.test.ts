import { getExcludedGroupIds, selectSessionExclusions, toggleExclusion } from './exclusions';

function getTimestamp(time: string) {
  return `2027-01-09T${time}:00.000Z`;
}

describe('toggleExclusion', () => {
  const exclusions = toggleExclusion([], 'A', getTimestamp('18:00'));

  it('excludes a group that is on the floor', () => {
    expect(getExcludedGroupIds(exclusions)).toEqual(['A']);
  });

  it('ends the interval of an excluded group', () => {
    expect(toggleExclusion(exclusions, 'A', getTimestamp('18:30'))).toEqual([
      { groupId: 'A', startedAt: getTimestamp('18:00'), endedAt: getTimestamp('18:30') },
    ]);
  });
});

describe('selectSessionExclusions for a session that starts at 18:00', () => {
  it.each([
    ['keeps an exclusion made during the session', '18:10', '12:00', 1],
    ['keeps one made shortly before the first rep', '17:50', '12:00', 1],
    ['drops one made over 3 hours before the first rep', '14:59', '12:00', 0],
    ['drops one made during the previous session', '17:50', '17:55', 0],
  ])('%s', (_name, exclusionTime, previousEndTime, expectedCount) => {
    const exclusions = toggleExclusion([], 'A', getTimestamp(exclusionTime));

    expect(
      selectSessionExclusions(exclusions, getTimestamp('18:00'), getTimestamp(previousEndTime)),
    ).toHaveLength(expectedCount);
  });
});
