import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput, type KeyboardEvent } from 'react-native';

import { FormScrollView } from '../../../src/ui/components/layout/FormScrollView';

const INPUT_HEIGHT = 48;

/** Renders a scroll view that is 300 points high, and opens the keyboard for an input at `inputTop`. */
function openKeyboard(inputTop: number): jest.Mock {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  const input = {
    measureLayout: (_container: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, inputTop, 200, INPUT_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as unknown as TextInput);
  render(<FormScrollView />);
  const element = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.fn();
  Object.assign(element.instance as object, { scrollTo, getNativeScrollRef: () => ({}) });
  fireEvent(element, 'layout', { nativeEvent: { layout: { height: 300 } } });

  addListener.mock.lastCall?.[1]({} as KeyboardEvent);
  return scrollTo;
}

afterEach(() => jest.restoreAllMocks());

test('scrolls to an input that the keyboard has covered', () => {
  const scrollTo = openKeyboard(500);

  expect(scrollTo).toHaveBeenCalledWith({ y: 288 });
});

test('does not scroll for an input that is still visible', () => {
  const scrollTo = openKeyboard(100);

  expect(scrollTo).not.toHaveBeenCalled();
});
