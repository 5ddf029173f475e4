import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildRep } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { buildSessionRecords, storeRecords } from '@/test/support/storeRecords';

const START_TIME = new Date('2026-10-06T18:00:00-05:00');

describe('a tape of three reps by two loggers', () => {
  beforeEach(async () => {
    const { services, storage, folderId, addTarget, logOutcomes, advanceMinutes } =
      await createTestServices({ mode: 'coach', now: START_TIME });
    const centerId = await addTarget('Center');
    const [firstRep] = await logOutcomes(centerId, ['hit'], await addTarget('Lib', 'skill'));
    advanceMinutes(10);
    await logOutcomes(centerId, ['bobble']);
    const lateUpload = buildRep({
      sessionId: firstRep!.sessionId,
      targetId: await addTarget('Back left'),
      outcome: 'major_fall',
      at: '2026-10-06T23:05:00.000Z',
      loggedByName: 'Dana',
      isOwnRep: false,
    });
    await storeRecords(services, folderId, { reps: [lateUpload] });
    await renderApp({ storage, route: '/dashboard' });
  });

  it('shows the newest rep at first', () => {
    expect(screen.getByText('Bobble · Center')).toBeOnTheScreen();
  });

  it('shows the target, time and logger of a tapped tick', () => {
    fireEvent.press(screen.getAllByTestId('tape-tick')[1]!);
    expect(screen.getByText('Major fall · Back left')).toBeOnTheScreen();
    expect(screen.getByText('6:05 PM · logged by Dana')).toBeOnTheScreen();
  });

  it('shows the position of the selected rep', () => {
    fireEvent.press(screen.getAllByTestId('tape-tick')[1]!);
    expect(screen.getByText('Rep 2 of 3')).toBeOnTheScreen();
  });

  it('shows the skill of a tagged rep', () => {
    fireEvent.press(screen.getAllByTestId('tape-tick')[0]!);
    expect(screen.getByText('Hit · Center · Lib')).toBeOnTheScreen();
  });

  it('selects the following rep with the next control', async () => {
    fireEvent.press(screen.getAllByTestId('tape-tick')[0]!);
    await pressControl('Next rep');
    expect(screen.getByText('Major fall · Back left')).toBeOnTheScreen();
  });

  it('announces the rep that the previous control selects', async () => {
    await pressControl('Previous rep');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Major fall · Back left, 6:05 PM · logged by Dana',
    );
  });

  it.each([
    ['Previous rep', 0],
    ['Next rep', 2],
  ])('disables "%s" at tick index %i', (name, tickIndex) => {
    fireEvent.press(screen.getAllByTestId('tape-tick')[tickIndex]!);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('has a text summary', () => {
    const name = 'Session tape: 1 hit, 1 bobble, 0 building falls, 1 major fall';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});

it('mounts only a window of the ticks of a 2,000-rep session', async () => {
  const { services, storage, folderId } = await createTestServices();
  await storeRecords(services, folderId, buildSessionRecords(START_TIME.toISOString(), 2000));
  await renderApp({ storage, route: '/dashboard' });
  expect(screen.getAllByTestId('tape-tick').length).toBeLessThan(250);
});
