import {
  type ActiveSegment,
  AUDIO_BITS_PER_SECOND,
  type AudioRecorder,
  type SegmentListener,
} from '../../src/services/AudioRecorder';

export class FakeAudioRecorder implements AudioRecorder {
  canStartInBackground = false;
  isAppInBackground = false;
  isPermissionGranted = true;
  /** While true, `startSegment` rejects, as it does during a phone call. */
  isMicrophoneBusy = false;
  isBackgroundRecordingEnabled = false;
  openSettingsCount = 0;
  activeSegment: { listener: SegmentListener; durationSec: number } | null = null;

  canStartSegment(): boolean {
    return this.canStartInBackground || !this.isAppInBackground;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }

  async startSegment(listener: SegmentListener): Promise<ActiveSegment> {
    if (this.isMicrophoneBusy || this.activeSegment) {
      throw new Error('The microphone is in use');
    }
    const segment = { listener, durationSec: 0 };
    this.activeSegment = segment;
    return {
      stop: async () => {
        this.activeSegment = null;
        const { durationSec } = segment;
        const file = { uri: 'file:///cache/audio.m4a', name: 'audio.m4a', mime: 'audio/mp4' };
        const bytes = Math.ceil((durationSec * AUDIO_BITS_PER_SECOND) / 8);
        return durationSec > 0 ? { ...file, bytes, durationSec } : null;
      },
    };
  }

  async enableBackgroundRecording(): Promise<void> {
    this.isBackgroundRecordingEnabled = true;
  }

  async disableBackgroundRecording(): Promise<void> {
    this.isBackgroundRecordingEnabled = false;
  }

  /** Adds `durationSec` of sound to the active segment. */
  captureAudio(durationSec: number, inputLevel = 0.5): void {
    if (this.activeSegment) {
      this.activeSegment.durationSec += durationSec;
      this.activeSegment.listener.onProgress(this.activeSegment.durationSec, inputLevel);
    }
  }

  interruptSegment(): void {
    this.activeSegment?.listener.onInterrupt();
  }
}
