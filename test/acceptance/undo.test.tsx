import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

describe('acceptance check 2: undoing a bobble after 3 hits', () => {
  beforeEach(async () => {
    const { storage, addTarget, logOutcomes } = await createTestServices();
    await logOutcomes(await addTarget('Lib'), ['hit', 'hit', 'hit']);
    await renderApp({ storage });

    await tapOutcome('Bobble');
    await advanceTime(7000);
    await pressControl('Undo');
  });

  it('shows 3 reps and 100% for the skill', () => {
    expect(getCounterLabel()).toBe('Lib this session: 3 reps, 3 hits, 100%');
  });

  it('leaves 3 ticks on the tape', async () => {
    fireEvent.press(screen.getByLabelText('Dashboard tab'));

    expect(await screen.findAllByTestId('tape-tick')).toHaveLength(3);
  });
});
