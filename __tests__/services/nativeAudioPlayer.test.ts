import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { createNativeAudioPlayer } from '../../src/services/native/nativeAudioPlayer';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const flushCommands = () => jest.advanceTimersByTimeAsync(0);

/** Starts a playback at second 40 of a file that loads when `finishLoading` is called. */
function startPlayback() {
  const commands = [];
  const listeners = {};
  let resolveStart;
  const startPromise = new Promise(resolve => (resolveStart = resolve));
  jest.mocked(createSound).mockReturnValue({
    setSubscriptionDuration: jest.fn(),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    addPlayBackListener: listener => (listeners.sendProgress = listener),
    addPlaybackEndListener: listener => (listeners.sendEnd = listener),
    startPlayer: () => startPromise,
    seekToPlayer: async positionMs => commands.push(`seek ${positionMs}`),
    setPlaybackSpeed: async speed => commands.push(`speed ${speed}`),
    pausePlayer: async () => commands.push('pause'),
    resumePlayer: async () => commands.push('resume'),
    stopPlayer: async () => commands.push('stop'),
  });
  const callbacks = {
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterrupt: jest.fn(),
    onError: jest.fn(),
  };
  const playback = createNativeAudioPlayer().startPlayback({
    uri: 'file:///visit.m4a',
    startSec: 40,
    speed: 1,
    ...callbacks,
  });
  const finishLoading = () => {
    resolveStart();
    return flushCommands();
  };
  return { playback, commands, finishLoading, ...callbacks, ...listeners };
}

it('sends no command before the file has loaded', async () => {
  const { commands } = startPlayback();

  await flushCommands();

  expect(commands).toEqual([]);
});

it('stops a file that finishes loading after stop', async () => {
  const { playback, commands, finishLoading } = startPlayback();

  playback.stop();
  await finishLoading();

  expect(commands.at(-1)).toBe('stop');
});

it('defers a speed change during a pause until resume', async () => {
  const { playback, commands, finishLoading } = startPlayback();

  playback.pause();
  playback.setSpeed(2);
  playback.resume();
  await finishLoading();

  expect(commands).toEqual(['seek 40000', 'speed 1', 'pause', 'resume', 'speed 2']);
});

it.each([
  [59_800, 'onEnd'],
  [41_000, 'onInterrupt'],
])('maps an iOS end event at %d ms of 60,000 to %s', async (positionMs, callbackName) => {
  Platform.OS = 'ios';
  const player = startPlayback();
  await player.finishLoading();

  player.sendProgress({ currentPosition: positionMs, duration: 60_000 });
  player.sendProgress({ currentPosition: 60_000, duration: 60_000 });
  player.sendEnd({ currentPosition: 60_000, duration: 60_000 });

  expect(player[callbackName]).toHaveBeenCalledTimes(1);
});

it('reports the end on iOS although scrolling suppressed the last progress events', async () => {
  Platform.OS = 'ios';
  const player = startPlayback();
  await player.finishLoading();

  player.sendProgress({ currentPosition: 50_000, duration: 60_000 });
  jest.advanceTimersByTime(10_000);
  player.sendEnd({ currentPosition: 60_000, duration: 60_000 });

  expect(player.onEnd).toHaveBeenCalledTimes(1);
});

it('reports one error when progress stops on Android', async () => {
  Platform.OS = 'android';
  const player = startPlayback();
  await player.finishLoading();

  jest.advanceTimersByTime(60_000);

  expect(player.onError).toHaveBeenCalledTimes(1);
});

it('reports no error during a pause on Android', async () => {
  Platform.OS = 'android';
  const player = startPlayback();
  player.playback.pause();
  await player.finishLoading();

  jest.advanceTimersByTime(60_000);

  expect(player.onError).not.toHaveBeenCalled();
});
