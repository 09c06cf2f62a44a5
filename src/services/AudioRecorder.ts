import type { PickedFile } from './FilePicker';

export const AUDIO_BITS_PER_SECOND = 32_000;

/** The level of a quiet room. */
const MIN_INPUT_LEVEL_DB = -50;

/** A temporary file that is removed at the next launch. `UploadQueue.addFile` keeps it. */
export interface RecordedAudio extends PickedFile {
  durationSec: number;
}

export interface SegmentListener {
  /** Called about every 100 ms. `inputLevel` is from 0 to 1. */
  onProgress: (durationSec: number, inputLevel: number) => void;
  /** A call or another app took the microphone. The caller must still stop the segment. */
  onInterrupt: () => void;
}

export interface ActiveSegment {
  /** Releases the microphone. Resolves to null if no audio was captured. Call it once. */
  stop: () => Promise<RecordedAudio | null>;
}

export interface RecordingNotification {
  title: string;
  /** Names the notification channel in Android's settings. */
  channelName: string;
}

export interface AudioRecorder {
  /** False while the app is in the background on a system that refuses `startSegment` there. */
  canStartSegment: () => boolean;
  /** Asks for the microphone unless the user has already decided, and returns whether it is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Starts recording one file. Rejects if another segment or a call holds the microphone. */
  startSegment: (listener: SegmentListener) => Promise<ActiveSegment>;
  /** Lets segments continue while the screen is locked. Call it in the foreground, with the permission granted. */
  enableBackgroundRecording: (notification: RecordingNotification) => Promise<void>;
  disableBackgroundRecording: () => Promise<void>;
}

/** Maps decibels relative to full scale to an `inputLevel`. */
export function getInputLevel(decibels: number): number {
  return Math.min(Math.max(1 - decibels / MIN_INPUT_LEVEL_DB, 0), 1);
}
