import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { createTestServices } from '@/test/support/createTestServices';
import { pressTab } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { renderApp } from '@/test/support/renderApp';

async function renderWithLastRep({ minutesAgo }: { minutesAgo: number }) {
  const { storage, addTarget, logOutcomes } = await createTestServices({
    now: subMinutes(new Date(), minutesAgo),
  });
  await logOutcomes(await addTarget('Lib'), ['bobble']);
  await renderApp({ storage });
}

describe('acceptance check 10: session auto-close', () => {
  it('starts a new session 3 hours and 1 minute after the last rep', async () => {
    await renderWithLastRep({ minutesAgo: 181 });

    await tapOutcome('Hit');

    expect(getCounterLabel()).toBe('Lib this session: 1 rep, 1 hit, 100%');
  });

  it('adds a point to the trend line', async () => {
    await renderWithLastRep({ minutesAgo: 181 });
    await pressTab('Dashboard tab');
    expect(screen.getByText('First session')).toBeOnTheScreen();

    await pressTab('Log tab');
    await tapOutcome('Hit');
    await pressTab('Dashboard tab');

    expect(screen.getByText('Last 2 sessions')).toBeOnTheScreen();
    expect(screen.getByLabelText(/from 0% .* to 100%/)).toBeOnTheScreen();
  });

  it('continues the session 2 hours and 59 minutes after the last rep', async () => {
    await renderWithLastRep({ minutesAgo: 179 });

    await tapOutcome('Hit');

    expect(getCounterLabel()).toBe('Lib this session: 2 reps, 1 hit, 50%');
  });
});
