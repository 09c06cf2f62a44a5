import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { type AudioSet, createSound } from 'react-native-nitro-sound';
import {
  type ActiveSegment,
  AUDIO_BITS_PER_SECOND,
  getInputLevel,
  type RecordedAudio,
  type SegmentListener,
} from '../AudioRecorder';
import { convertPathToUri, createCachePath, getCacheDirectory } from './nativeFilePaths';

const { fs } = ReactNativeBlobUtil;

/** The library's default format is AAC in an MP4 container on both platforms. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: AUDIO_BITS_PER_SECOND,
};
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SEC = 0.1;
const MIN_DURATION_SEC = 0.5;
const DIGITAL_SILENCE_DB = -160;

/**
 * The library reports no interruption: iOS stops sending progress, and Android delivers digital
 * silence. Checks are counted instead of time, so that a blocked JavaScript thread is not taken for one.
 */
const SIGNAL_CHECK_INTERVAL_MS = 500;
const MAX_SILENT_CHECK_COUNT = Platform.OS === 'ios' ? 3 : 10;

export async function startNativeSegment(listener: SegmentListener): Promise<ActiveSegment> {
  const sound = createSound();
  // Not in the cache, which the system may clear during a long recording.
  const path = `${fs.dirs.DocumentDir}/active-segment.m4a`;
  let durationSec = 0;
  let silentCheckCount = 0;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
  sound.addRecordBackListener(({ currentPosition, currentMetering = DIGITAL_SILENCE_DB }) => {
    durationSec = Math.max(durationSec, currentPosition / 1000);
    if (currentMetering > DIGITAL_SILENCE_DB) {
      silentCheckCount = 0;
    }
    listener.onProgress(durationSec, getInputLevel(currentMetering));
  });
  const signalCheck = setInterval(() => {
    if (++silentCheckCount === MAX_SILENT_CHECK_COUNT) {
      listener.onInterrupt();
    }
  }, SIGNAL_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(signalCheck);
      sound.removeRecordBackListener();
      if (durationSec < MIN_DURATION_SEC) {
        // Android's MediaRecorder throws if it is stopped before it has written a frame.
        await Promise.allSettled([sound.stopRecorder()]);
        return null;
      }
      await sound.stopRecorder();
      return moveToCache(path, durationSec);
    },
  };
}

async function moveToCache(path: string, durationSec: number): Promise<RecordedAudio> {
  if (!(await fs.exists(getCacheDirectory()))) {
    await fs.mkdir(getCacheDirectory());
  }
  const cachePath = `${createCachePath()}.m4a`;
  await fs.mv(path, cachePath);
  return {
    uri: convertPathToUri(cachePath),
    name: `${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.m4a`,
    mime: 'audio/mp4',
    bytes: Number((await fs.stat(cachePath)).size),
    durationSec,
  };
}
