import { startNativeSegment } from '../../src/services/native/startNativeSegment';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async () => true,
    mv: async () => true,
    stat: async () => ({ size: '8000' }),
  },
}));

let listener, segment;
beforeEach(async () => {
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

it('reports no interruption in a quiet room', () => {
  emitProgress(60_000, -90);

  expect(listener.onInterrupt).not.toHaveBeenCalled();
});

it('reports one interruption when progress stops', () => {
  emitProgress(2000, -20);

  jest.advanceTimersByTime(60_000);

  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
});

it('reports one interruption during digital silence', () => {
  emitProgress(60_000, -160);

  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
});

it('returns the file with its size and duration', async () => {
  emitProgress(2000, -20);

  expect(await segment.stop()).toMatchObject({ mime: 'audio/mp4', bytes: 8000, durationSec: 2 });
});

it('returns null if the recorder throws because it has written no frame', async () => {
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  expect(await segment.stop()).toBeNull();
});
