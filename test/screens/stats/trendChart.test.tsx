import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from '@/test/support/renderApp';

import { seedThreeSessions } from './support';

beforeEach(async () => {
  const { storage } = await seedThreeSessions();
  await renderApp({ storage, route: '/dashboard' });
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await advanceTime();
});

function runAccessibilityAction(actionName: 'increment' | 'decrement') {
  const chart = screen.getByRole('adjustable', { name: /^Hit rate by session/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('has a text summary', () => {
  const name = 'Hit rate by session: from 20% (Dec 15) to 75% (Today). Highest 75%, lowest 20%.';

  expect(screen.getByRole('adjustable', { name })).toBeOnTheScreen();
});

it('selects the latest session at first', () => {
  expect(screen.getByText('Today · 75% of 8 reps')).toBeOnTheScreen();
});

it('shows the date and figure of the point nearest to a tap', () => {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 120 }]));

  expect(screen.getByText('Jan 5 · 50% of 2 reps')).toBeOnTheScreen();
});

it('stops at the first point when a drag leaves the plot', () => {
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 200 }, { x: -40 }]));

  expect(screen.getByText('Dec 15 · 20% of 5 reps')).toBeOnTheScreen();
});

it('lets a screen reader step to the previous point', () => {
  runAccessibilityAction('decrement');

  expect(screen.getByLabelText(/^Hit rate by session/)).toHaveAccessibilityValue({
    text: 'Jan 5 · 50% of 2 reps',
  });
});

it('does not step past the last point', () => {
  runAccessibilityAction('increment');

  expect(screen.getByText('Today · 75% of 8 reps')).toBeOnTheScreen();
});
