import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/lib/services/profile';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { DEFAULT_LABELS } from '@/types/profile';

import { seedFolder, seedTaggedGroups, TODAY } from './support';

describe('with tagged reps', () => {
  beforeEach(async () => {
    const { storage } = await seedTaggedGroups();
    await renderApp({ storage, route: '/dashboard' });
  });

  it('names the weakest skill of the group to tighten', () => {
    expect(
      screen.getByText(/^Tighten next: Left at 60%, weakest on Full-up \(20%\)/),
    ).toBeOnTheScreen();
  });

  it('shows and explains "Hit zero"', () => {
    const label = 'Hit zero: 48%. Estimated chance that both groups hit on the same count.';

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('limits the totals to the selected skill', async () => {
    await pressControl('Lib');

    expect(screen.getByText('9 hits in 10 reps')).toBeOnTheScreen();
  });

  it('limits "Hit zero" to the selected skill', async () => {
    await pressControl('Lib');

    expect(screen.getByLabelText(/^Hit zero: 80%/)).toBeOnTheScreen();
  });

  it('names no weakest skill while one is selected', async () => {
    await pressControl('Lib');

    expect(screen.getByText(/^Tighten next: Center at 80%\./)).toBeOnTheScreen();
  });

  it('hides "Hit zero" when only one group is ranked', async () => {
    await pressControl('Full-up');

    expect(screen.queryByText('Hit zero')).toBeNull();
  });

  it('clears the filter with "All skills"', async () => {
    await pressControl('Lib');
    await pressControl('All skills');

    expect(screen.getByText('10 hits in 15 reps')).toBeOnTheScreen();
  });
});

it('uses the custom labels in takeaways', async () => {
  const { storage, services } = await seedTaggedGroups();
  await updateProfile(services, { labels: { ...DEFAULT_LABELS, building_fall: 'Came down' } });

  await renderApp({ storage, route: '/dashboard' });

  expect(screen.getByText(/Most common fall: Came down \(4\)/)).toBeOnTheScreen();
});

it('has no skill filter without tagged reps', async () => {
  const { storage, addTarget, logAt } = await seedFolder('coach');
  await addTarget('Lib', 'skill');
  await logAt(TODAY, await addTarget('Center'), { hit: 1 });

  await renderApp({ storage, route: '/dashboard' });

  expect(screen.getByText('1 hit in 1 rep')).toBeOnTheScreen();
  expect(screen.queryByText('All skills')).toBeNull();
});

it('has no skill filter in athlete mode', async () => {
  const { storage, services } = await seedTaggedGroups();
  await updateProfile(services, { mode: 'athlete' });

  await renderApp({ storage, route: '/dashboard' });

  expect(screen.getByText('10 hits in 15 reps')).toBeOnTheScreen();
  expect(screen.queryByText('All skills')).toBeNull();
});
