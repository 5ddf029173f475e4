import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './keyboard-safe-view';

const WINDOW_HEIGHT = 844;
const BOTTOM_INSET = 34;
const KEYBOARD_HEIGHT = 336;

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT },
  insets: { top: 47, bottom: BOTTOM_INSET, left: 0, right: 0 },
};

async function setHeight(element, height: number) {
  await act(async () =>
    fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } }),
  );
}

it.each([
  ['a full screen', WINDOW_HEIGHT],
  ['a page sheet', WINDOW_HEIGHT - 57],
])('ends at the top of the keyboard in %s', async (_presentation, height) => {
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <KeyboardSafeView />
    </SafeAreaProvider>,
  );
  const paddedView = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await setHeight(screen.UNSAFE_getByType(KeyboardSafeView).findByType('View'), height);
  await setHeight(paddedView, height - BOTTOM_INSET);

  const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

  expect(paddedView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - BOTTOM_INSET });
});
