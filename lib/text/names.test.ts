import { buildTarget } from '@/test/support/builders';

import { addDisplayNames } from './names';

const LATER = '2027-02-01T00:00:00.000Z';

test('the later of two targets with one name is numbered, whatever the list order', () => {
  const targets = [buildTarget({ createdAt: LATER }), buildTarget()];
  expect(addDisplayNames(targets).map((target) => target.displayName)).toEqual(['Lib (2)', 'Lib']);
});

test('numbering skips a name that is in use', () => {
  const targets = [
    buildTarget({ createdAt: LATER }),
    buildTarget(),
    buildTarget({ name: 'Lib (2)' }),
  ];
  expect(addDisplayNames(targets)[0]?.displayName).toBe('Lib (3)');
});
