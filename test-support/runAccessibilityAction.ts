import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Runs the screen reader's equivalent of a swipe or a drag on the button named `buttonName`. */
export async function runAccessibilityAction(buttonName, actionName) {
  await fireEvent(screen.getByRole('button', { name: buttonName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(500);
}
