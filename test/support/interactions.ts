import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime } from './renderApp';

/** Presses a control and waits for what it starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses a segment (`'This week'`) or a tab (`'Log tab'`). */
export async function pressTab(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}
