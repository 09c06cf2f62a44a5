import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useFocusedInputScroll } from '../../src/components/sheet/useFocusedInputScroll';

const VISIBLE_HEIGHT = 300;
const INPUT_HEIGHT = 44;

async function showKeyboard({ inputTop }) {
  const list = { scrollToOffset: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 200, INPUT_HEIGHT),
  });
  await renderHook(() => useFocusedInputScroll({ current: list }, { current: {} }, VISIBLE_HEIGHT));
  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShow();
  return list;
}

it('scrolls a sheet to an input that the keyboard covers', async () => {
  const list = await showKeyboard({ inputTop: 400 });

  expect(list.scrollToOffset).toHaveBeenCalledWith({ offset: 144 });
});

it('does not scroll for an input above the keyboard', async () => {
  const list = await showKeyboard({ inputTop: 100 });

  expect(list.scrollToOffset).not.toHaveBeenCalled();
});
