import { act, render } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SwipeRow } from '../../src/components/SwipeRow';

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => jest.fn(() => null));

const WIDEST_SCREEN_WIDTH = 1400;
const actions = [{ icon: 'trash-can-outline', label: 'Delete', onPress: jest.fn() }];
const getSwipeableProps = () => Swipeable.mock.lastCall[0];

it('leaves a swipe to the right to the navigator while it is closed', async () => {
  await render(<SwipeRow actions={actions} />);

  expect(getSwipeableProps().dragOffsetFromLeft).toBeGreaterThan(WIDEST_SCREEN_WIDTH);
});

it("restores the library's threshold once it is open", async () => {
  await render(<SwipeRow actions={actions} />);

  await act(() => getSwipeableProps().onSwipeableWillOpen());

  expect(getSwipeableProps().dragOffsetFromLeft).toBeUndefined();
});
