import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider, ToastViewport, useToast } from './toast';

function renderToasts() {
  jest.useFakeTimers();
  const { result } = renderHook(useToast, {
    wrapper: ({ children }) => (
      <ToastProvider>
        {children}
        <ToastViewport topInset={0} />
      </ToastProvider>
    ),
  });
  return (message: string) => act(() => result.current(message));
}

it('disappears after three seconds', () => {
  const showToast = renderToasts();
  showToast('Copied');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Copied')).toBeNull();
});

it('gives a toast that replaces another its full duration', () => {
  const showToast = renderToasts();
  showToast('Copied');
  act(() => jest.advanceTimersByTime(2000));
  showToast('Saved');
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('is announced to a screen reader', () => {
  const showToast = renderToasts();
  showToast('Folder deleted');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Folder deleted');
});
