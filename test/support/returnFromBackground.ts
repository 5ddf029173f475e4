import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './renderApp';

/** Moves the clock by `durationMs` without running timers, as time in the background does. */
export async function returnFromBackground(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter(
    (_, index) => results[index]!.value.remove.mock.calls.length === 0,
  );
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
  await advanceTime();
}
