import { format } from 'date-fns/format';
import { type AudioSet, createSound } from 'react-native-nitro-sound';
import {
  type ActiveSegment,
  AUDIO_BITS_PER_SECOND,
  getInputLevel,
  type RecordedAudio,
  type SegmentListener,
} from '../AudioRecorder';
import { InterruptionDetector } from './InterruptionDetector';
import { convertPathToUri, getActiveSegmentPath } from './nativeFilePaths';
import { moveToCache, readFileSize } from './nativeFileSystem';

/** The library's default format is AAC in an MP4 container on both platforms. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: AUDIO_BITS_PER_SECOND,
  // An optimized iOS build can lose the numbers above and use this preset, which defaults to stereo at 192 kbit/s.
  AudioQuality: 'low',
};
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SEC = 0.1;
const MIN_DURATION_SEC = 0.5;
const DIGITAL_SILENCE_DB = -160;

export async function startNativeSegment(listener: SegmentListener): Promise<ActiveSegment> {
  const sound = createSound();
  let durationSec = 0;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  await sound.startRecorder(getActiveSegmentPath(), AUDIO_SETTINGS, IS_METERING_ENABLED);
  const interruptionDetector = new InterruptionDetector(sound, listener.onInterrupt);
  sound.addRecordBackListener(({ currentPosition, currentMetering = DIGITAL_SILENCE_DB }) => {
    durationSec = Math.max(durationSec, currentPosition / 1000);
    if (currentMetering > DIGITAL_SILENCE_DB) {
      interruptionDetector.reportSignal();
    }
    listener.onProgress(durationSec, getInputLevel(currentMetering));
  });

  return {
    async stop() {
      sound.removeRecordBackListener();
      await interruptionDetector.stop();
      if (durationSec < MIN_DURATION_SEC) {
        // Android's MediaRecorder throws if it has written no frame. The second call stops the library's timer thread.
        await sound.stopRecorder().catch(() => sound.stopRecorder());
        return null;
      }
      await sound.stopRecorder();
      return moveSegmentToCache(durationSec);
    },
  };
}

async function moveSegmentToCache(durationSec: number): Promise<RecordedAudio> {
  const path = await moveToCache(getActiveSegmentPath(), '.m4a');
  return {
    uri: convertPathToUri(path),
    name: `${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.m4a`,
    mime: 'audio/mp4',
    bytes: await readFileSize(path),
    durationSec,
  };
}
