import { createStore } from 'zustand/vanilla';
import { MAX_AUDIO_SEGMENT_COUNT } from '../../server/src/domain/recordings';
import type { RecordingOptions } from '../domain/recordings';
import type {
  ActiveSegment,
  AudioRecorder,
  RecordedAudio,
  RecordingNotification,
} from '../services/AudioRecorder';
import {
  appendAudioSegment,
  beginActiveRecording,
  endActiveRecording,
} from '../store/recordings/recordingActions';
import { selectActiveRecordingId } from '../store/recordings/recordingSelectors';
import type { WorkspaceStore } from '../store/workspaceStore';
import type { UploadQueue } from './UploadQueue';

/** An MP4 file is unreadable until it is closed, so a crash loses the open segment. */
const SEGMENT_DURATION_SEC = 5 * 60;
/** A full segment continues until speech pauses, so that the gap before the next one cuts no word. */
const MAX_SEGMENT_EXTENSION_SEC = 15;
const MIN_SPEECH_LEVEL = 0.3;
/** A single segment of this length still fits the upload limit. */
const MAX_DURATION_SEC = 6 * 3600;

export type RecordingErrorCode =
  'permissionDenied' | 'microphoneUnavailable' | 'interrupted' | 'saveFailed' | 'lengthLimit';

export interface SessionState {
  status: 'idle' | 'recording' | 'paused';
  /** Why the session is not recording, unless the user chose that. */
  errorCode: RecordingErrorCode | null;
  elapsedSec: number;
  inputLevel: number;
}

const IDLE_STATE: SessionState = { status: 'idle', errorCode: null, elapsedSec: 0, inputLevel: 0 };

/** Records one meeting at a time as a series of audio files, independently of any screen. */
export class RecordingSession {
  /** Separate from the workspace store, because it changes ten times a second. */
  readonly stateStore = createStore<SessionState>(() => IDLE_STATE);
  private lastOperation: Promise<void> = Promise.resolve();
  private segment: ActiveSegment | null = null;
  private closedSegmentCount = 0;
  private closedDurationSec = 0;
  /** Closed segments that are not in the app's storage yet. */
  private unsavedAudio: RecordedAudio[] = [];

  constructor(
    private readonly store: WorkspaceStore,
    private readonly uploadQueue: UploadQueue,
    private readonly recorder: AudioRecorder,
  ) {
    // A recording that is active at launch was cut off by a crash. It ends with its closed segments.
    endActiveRecording(store);
  }

  startRecording(options: RecordingOptions, notification: RecordingNotification): Promise<void> {
    return this.enqueueOperation(['idle'], async () => {
      if (!(await this.recorder.requestPermission())) {
        this.stateStore.setState({ errorCode: 'permissionDenied' });
      } else if (await this.openSegment()) {
        beginActiveRecording(this.store, options);
        await this.recorder.enableBackgroundRecording(notification);
      }
    });
  }

  pauseRecording(errorCode: RecordingErrorCode | null = null): Promise<void> {
    return this.enqueueOperation(['recording'], async () => {
      this.setPaused(errorCode);
      await this.closeSegment();
      await this.saveClosedSegments();
    });
  }

  resumeRecording(): Promise<void> {
    return this.enqueueOperation(['paused'], () => this.openSegment());
  }

  /** Stays paused if the last audio cannot be saved, so that the user can free space and stop again. */
  stopRecording(): Promise<void> {
    return this.enqueueOperation(['recording', 'paused'], async () => {
      await this.closeSegment();
      await this.saveClosedSegments();
      endActiveRecording(this.store);
      this.closedSegmentCount = 0;
      this.closedDurationSec = 0;
      this.stateStore.setState(IDLE_STATE);
      await this.recorder.disableBackgroundRecording();
    });
  }

  /** Clears the `errorCode` of a failed start, since its cause may be gone. */
  clearStartError(): void {
    if (this.stateStore.getState().status === 'idle') {
      this.stateStore.setState({ errorCode: null });
    }
  }

  /** Runs operations one at a time, each only if the status is then one of `statuses`. Never rejects. */
  private enqueueOperation(
    statuses: SessionState['status'][],
    operation: () => Promise<unknown>,
  ): Promise<void> {
    this.lastOperation = this.lastOperation.then(async () => {
      try {
        if (statuses.includes(this.stateStore.getState().status)) {
          await operation();
        }
      } catch {
        await Promise.allSettled([this.closeSegment()]);
        this.setPaused('saveFailed');
      }
    });
    return this.lastOperation;
  }

  /** Returns whether the segment has started. */
  private async openSegment(): Promise<boolean> {
    const isAtLimit =
      this.closedDurationSec >= MAX_DURATION_SEC ||
      this.closedSegmentCount >= MAX_AUDIO_SEGMENT_COUNT;
    if (isAtLimit) {
      this.setPaused('lengthLimit');
      return false;
    }
    try {
      this.segment = await this.recorder.startSegment({
        onProgress: (durationSec, inputLevel) => this.handleProgress(durationSec, inputLevel),
        onInterrupt: () => this.pauseRecording('interrupted'),
      });
    } catch {
      this.setPaused('microphoneUnavailable');
      return false;
    }
    this.stateStore.setState({ status: 'recording', errorCode: null });
    return true;
  }

  private async closeSegment(): Promise<void> {
    const { segment } = this;
    this.segment = null;
    const audio = await segment?.stop();
    if (audio) {
      this.unsavedAudio.push(audio);
      this.closedSegmentCount++;
      this.closedDurationSec += audio.durationSec;
    }
  }

  private async saveClosedSegments(): Promise<void> {
    const recordingId = selectActiveRecordingId(this.store.getState());
    for (const audio of this.unsavedAudio) {
      const { id: mediaId } = await this.uploadQueue.addFile(audio);
      this.unsavedAudio = this.unsavedAudio.slice(1);
      if (recordingId !== null) {
        appendAudioSegment(this.store, recordingId, { mediaId, durationSec: audio.durationSec });
      }
    }
  }

  private handleProgress(segmentDurationSec: number, inputLevel: number): void {
    const elapsedSec = this.closedDurationSec + segmentDurationSec;
    this.stateStore.setState({ elapsedSec: Math.floor(elapsedSec), inputLevel });
    const extensionSec = inputLevel < MIN_SPEECH_LEVEL ? 0 : MAX_SEGMENT_EXTENSION_SEC;
    const isSegmentFull = segmentDurationSec >= SEGMENT_DURATION_SEC + extensionSec;
    if ((isSegmentFull && this.recorder.canStartSegment()) || elapsedSec >= MAX_DURATION_SEC) {
      this.rotateSegment(this.segment);
    }
  }

  private rotateSegment(segment: ActiveSegment | null): Promise<void> {
    return this.enqueueOperation(['recording'], async () => {
      // Several progress events can request the rotation of one segment.
      if (this.segment === segment) {
        await this.closeSegment();
        // The next segment starts before the file is saved, which keeps the gap short.
        await this.openSegment();
        await this.saveClosedSegments();
      }
    });
  }

  /** An idle session stays idle and only reports `errorCode`. */
  private setPaused(errorCode: RecordingErrorCode | null): void {
    this.stateStore.setState(({ status }) => ({
      status: status === 'idle' ? 'idle' : 'paused',
      errorCode,
      inputLevel: 0,
    }));
  }
}
