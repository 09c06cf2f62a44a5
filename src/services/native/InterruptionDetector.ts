import { AppState, Platform } from 'react-native';
import type { createSound } from 'react-native-nitro-sound';

/** Checks are counted instead of time, so that a blocked JavaScript thread is not taken for an interruption. */
const CHECK_INTERVAL_MS = 500;
const MAX_SILENT_CHECK_COUNT = 10;
/** iOS suspends a background app soon after an interruption, and the file must be closed before that. */
const MAX_SILENT_CHECK_COUNT_IN_IOS_BACKGROUND = 3;

/** The recorder library reports no interruption: iOS stops sending progress, and Android delivers digital silence. */
export class InterruptionDetector {
  private readonly timer = setInterval(() => this.checkSignal(), CHECK_INTERVAL_MS);
  private silentCheckCount = 0;
  private lastConfirmation: Promise<void> = Promise.resolve();

  constructor(
    private readonly sound: ReturnType<typeof createSound>,
    private readonly onInterrupt: () => void,
  ) {}

  reportSignal(): void {
    this.silentCheckCount = 0;
  }

  /** Await it before stopping the recorder: resuming a stopped recorder erases its file. */
  stop(): Promise<void> {
    clearInterval(this.timer);
    return this.lastConfirmation;
  }

  private checkSignal(): void {
    const maxCount =
      Platform.OS === 'ios' && AppState.currentState !== 'active'
        ? MAX_SILENT_CHECK_COUNT_IN_IOS_BACKGROUND
        : MAX_SILENT_CHECK_COUNT;
    if (++this.silentCheckCount >= maxCount) {
      this.silentCheckCount = 0;
      this.lastConfirmation = this.confirmInterruption();
    }
  }

  private async confirmInterruption(): Promise<void> {
    // iOS also sends no progress while a list scrolls, because the library's timer uses the default run loop mode.
    if (Platform.OS === 'ios' && (await this.isRecorderRunning())) {
      return;
    }
    clearInterval(this.timer);
    this.onInterrupt();
  }

  /** The library has no getter for this, but on iOS pauseRecorder rejects unless the recorder is running. */
  private async isRecorderRunning(): Promise<boolean> {
    try {
      await this.sound.pauseRecorder();
      await this.sound.resumeRecorder();
      return true;
    } catch {
      return false;
    }
  }
}
