import { AppState, Platform } from 'react-native';
import { startNativeSegment } from '../../src/services/native/startNativeSegment';
import { fakeBlobUtil } from '../../test-support/fakeBlobUtil';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async path => fakeBlobUtil.fs.addFile(path, 'x'.repeat(8000))),
  pauseRecorder: jest.fn(),
  resumeRecorder: jest.fn(),
  stopRecorder: jest.fn(async () => {}),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('react-native-blob-util', () => require('../../test-support/fakeBlobUtil').fakeBlobUtil);

let listener, segment;
beforeEach(async () => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  mockSound.pauseRecorder.mockResolvedValue('Recorder paused');
  listener = { onProgress: jest.fn(), onInterrupt: jest.fn() };
  segment = await startNativeSegment(listener);
});

function emitProgress(durationMs, currentMetering) {
  const [handleProgress] = mockSound.addRecordBackListener.mock.lastCall;
  for (let currentPosition = 100; currentPosition <= durationMs; currentPosition += 100) {
    jest.advanceTimersByTime(100);
    handleProgress({ currentPosition, currentMetering });
  }
}

function interruptIosRecorder() {
  mockSound.pauseRecorder.mockRejectedValue(new Error('Recorder is not recording'));
}

it('selects the mono preset as the fallback for its audio settings', () => {
  expect(mockSound.startRecorder.mock.lastCall[1]).toMatchObject({ AudioQuality: 'low' });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('reports no interruption in a quiet room', () => {
    emitProgress(60_000, -90);

    expect(listener.onInterrupt).not.toHaveBeenCalled();
  });

  it('reports one interruption during digital silence', () => {
    emitProgress(60_000, -160);

    expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('reports one interruption when the recorder stops', async () => {
    emitProgress(2000, -20);

    interruptIosRecorder();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
  });

  it('reports an interruption in the background after 1.5 s', async () => {
    AppState.currentState = 'background';

    interruptIosRecorder();
    await jest.advanceTimersByTimeAsync(1500);

    expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
  });

  it('reports no interruption while scrolling suppresses progress', async () => {
    emitProgress(2000, -20);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener.onInterrupt).not.toHaveBeenCalled();
  });

  it('resumes a running recorder after checking its state', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(mockSound.resumeRecorder).toHaveBeenCalledTimes(1);
  });

  it('never resumes an interrupted recorder, which would erase its file', async () => {
    interruptIosRecorder();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(mockSound.resumeRecorder).not.toHaveBeenCalled();
  });
});

it('returns the file with its size and duration', async () => {
  emitProgress(2000, -20);

  expect(await segment.stop()).toMatchObject({ mime: 'audio/mp4', bytes: 8000, durationSec: 2 });
});

it('returns null if the recorder throws because it has written no frame', async () => {
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  expect(await segment.stop()).toBeNull();
});
