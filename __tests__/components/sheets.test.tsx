import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSheetLayout } from '../../src/components/sheet/useSheetLayout';
import { advanceTime, pressButton, renderApp } from '../../test-support/renderApp';

async function openSheet() {
  await renderApp({ isSignedIn: false });
  await pressButton('Server address');
}

describe('the backdrop', () => {
  it.each(['press', 'accessibilityTap'])('closes the sheet on %s', async eventName => {
    await openSheet();

    await fireEvent(screen.getByRole('button', { name: 'Dismiss' }), eventName);
    await advanceTime();

    expect(screen.queryByLabelText('Sheet')).toBeNull();
  });

  it('closes the keyboard', async () => {
    await openSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Dismiss');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

it("closes on Android's Back", async () => {
  await renderApp({ isSignedIn: false });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Server address');
  platform.restore();
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(() => handleBackPress());
  await advanceTime();

  expect(screen.queryByLabelText('Sheet')).toBeNull();
});

it.each([
  { isVisible: false, expectedMaxHeight: undefined },
  { isVisible: true, expectedMaxHeight: 336 },
])(
  'has maxHeight $expectedMaxHeight on a 640-point screen when isVisible of a 300-point keyboard is $isVisible',
  async ({ isVisible, expectedMaxHeight }) => {
    useKeyboardState.mockImplementationOnce(select => select({ isVisible, height: 300 }));

    const { result } = await renderHook(useSheetLayout);

    expect(result.current.maxHeight).toBe(expectedMaxHeight);
  },
);
