import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { NativeVideoView } from '../../src/services/native/NativeVideoView';

const mockPlayer = { pause: jest.fn() };
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-video', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return function FakeVideo({ ref, ...props }) {
    useImperativeHandle(ref, () => mockPlayer);
    return <View testID="player" {...props} />;
  };
});

function buildView({ isFocused }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return (
    <NativeVideoView
      ref={null}
      uri="file:///tour.mp4"
      startSec={40}
      onProgress={jest.fn()}
      onError={jest.fn()}
    />
  );
}

beforeEach(async () => {
  mockPlayer.pause.mockClear();
  await render(buildView({ isFocused: true }));
});

it('plays from startSec', () => {
  expect(screen.getByTestId('player').props).toMatchObject({
    source: { startPosition: 40_000 },
    paused: false,
  });
});

it('unmounts the player while another screen covers it', async () => {
  await screen.rerender(buildView({ isFocused: false }));

  expect(screen.queryByTestId('player')).toBeNull();
});

it('is paused at its last position when its screen regains focus', async () => {
  await fireEvent(screen.getByTestId('player'), 'progress', { currentTime: 52.5 });

  await screen.rerender(buildView({ isFocused: false }));
  await screen.rerender(buildView({ isFocused: true }));

  expect(screen.getByTestId('player').props).toMatchObject({
    source: { startPosition: 52_500 },
    paused: true,
  });
});

it.each([
  ['audioBecomingNoisy', {}],
  ['audioFocusChanged', { hasAudioFocus: false }],
])('pauses on %s', async (eventName, event) => {
  await fireEvent(screen.getByTestId('player'), eventName, event);

  expect(mockPlayer.pause).toHaveBeenCalled();
});

it('pauses when the app enters the background on Android', () => {
  Platform.OS = 'android';
  const [, handleStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleStateChange('background');

  expect(mockPlayer.pause).toHaveBeenCalled();
});
