import fc from 'fast-check';

import { buildRep } from '@/test/support/builders';

import { concatStreaks, summarizeStreaks } from './streaks';

test('a non-hit of another target ends the overall streak and not the target’s', () => {
  const streaks = summarizeStreaks([
    buildRep({ targetId: 'a' }),
    buildRep({ targetId: 'b', outcome: 'bobble' }),
    buildRep({ targetId: 'a' }),
  ]);
  expect(streaks).toMatchObject({ overall: { longest: 1 }, byTargetId: { a: { longest: 2 } } });
});

test('concatenated summaries equal the summary of the concatenated reps', () => {
  const repsArbitrary = fc.array(
    fc
      .record({ targetId: fc.constantFrom('a', 'b'), outcome: fc.constantFrom('hit', 'bobble') })
      .map(buildRep),
  );
  fc.assert(
    fc.property(repsArbitrary, repsArbitrary, (earlier, later) => {
      expect(concatStreaks(summarizeStreaks(earlier), summarizeStreaks(later))).toEqual(
        summarizeStreaks([...earlier, ...later]),
      );
    }),
    { seed: 2027 },
  );
});
