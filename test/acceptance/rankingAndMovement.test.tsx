import { screen, within } from '@testing-library/react-native';

import { repeatOutcomes } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';
import { renderApp } from '@/test/support/renderApp';

describe.each([
  { when: 'yesterday', firstSessionAt: '2027-01-08T18:00', rateA: '50%', rateB: '90%' },
  { when: 'earlier today', firstSessionAt: '2027-01-09T09:00', rateA: '65%', rateB: '65%' },
])('acceptance check 4: Today with session 1 $when', ({ firstSessionAt, rateA, rateB }) => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T19:00') });
    const { storage, clock, addTarget, logOutcomes } = await createTestServices({ mode: 'coach' });
    const groupA = await addTarget('A');
    const groupB = await addTarget('B');

    clock.now = new Date(firstSessionAt);
    await logOutcomes(groupA, repeatOutcomes({ hit: 8, bobble: 2 }));
    await logOutcomes(groupB, repeatOutcomes({ hit: 4, bobble: 6 }));
    clock.now = new Date('2027-01-09T18:00');
    await logOutcomes(groupA, repeatOutcomes({ hit: 5, bobble: 5 }));
    await logOutcomes(groupB, repeatOutcomes({ hit: 9, bobble: 1 }));

    await renderApp({ storage, route: '/dashboard' });
  });

  function getRankedRow(index: number) {
    return within(screen.getAllByRole('button', { name: /, rank \d/ })[index]!);
  }

  it('ranks B first with +50', () => {
    const row = getRankedRow(0);

    expect(row.getByText('B')).toBeOnTheScreen();
    expect(row.getByText(rateB)).toBeOnTheScreen();
    expect(row.getByText('+50')).toBeOnTheScreen();
  });

  it('ranks A second with −30', () => {
    const row = getRankedRow(1);

    expect(row.getByText('A')).toBeOnTheScreen();
    expect(row.getByText(rateA)).toBeOnTheScreen();
    expect(row.getByText('−30')).toBeOnTheScreen();
  });
});
