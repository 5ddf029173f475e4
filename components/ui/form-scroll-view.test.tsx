import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './form-scroll-view';
import { TextField } from './text-field';

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({});
  // The field spans y = 300 to 380.
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 300, 320, 80));
  render(
    <FormScrollView testID="form">
      <TextField label="Name" />
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText('Name'), 'focus');
});

function resizeViewport(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

it('scrolls to a focused field that the keyboard would cover', () => {
  resizeViewport(200);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 192 });
});

it('does not scroll when the focused field fits', () => {
  resizeViewport(400);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field that lost focus', () => {
  fireEvent(screen.getByLabelText('Name'), 'blur');
  resizeViewport(200);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
