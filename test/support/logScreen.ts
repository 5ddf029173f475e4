import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Taps an outcome button (`'Hit'`), a floor cell (`'Hit, Center'`) or the large button. */
export async function tapOutcome(label: string, tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    fireEvent.press(screen.getByLabelText(label));
  }
  await advanceTime();
}

/** The live counter as a screen reader reads it: "Lib this session: 4 reps, 3 hits, 75%". */
export function getCounterLabel(): string {
  return screen.getByLabelText(/ this session: /).props['aria-label'];
}

/** Runs an accessibility action of the skill or group whose label matches `label`. */
export async function runTargetAction(
  label: string | RegExp,
  actionName: 'longpress' | 'moveUp' | 'moveDown',
) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
