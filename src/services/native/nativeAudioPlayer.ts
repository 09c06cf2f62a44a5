import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer, Playback, PlaybackRequest } from '../AudioPlayer';

const PROGRESS_INTERVAL_SEC = 0.25;
/** iOS reports an interruption as the end of the file. A real end follows a position this close to it. */
const END_TOLERANCE_MS = 2000;
const PROGRESS_CHECK_INTERVAL_MS = 1000;
const MAX_MISSED_CHECK_COUNT = 5;

export function createNativeAudioPlayer(): AudioPlayer {
  return { startPlayback: request => new NativePlayback(request) };
}

class NativePlayback implements Playback {
  /** Its own instance shares no listener or timer with the recorder or an earlier playback. */
  private readonly sound = createSound();
  private lastCommand: Promise<unknown> = Promise.resolve();
  private pendingCommandCount = 0;
  private readonly progressCheck = setInterval(
    () => this.checkProgress(),
    PROGRESS_CHECK_INTERVAL_MS,
  );
  private missedCheckCount = 0;
  private positionMs = 0;
  private positionUpdatedAtMs = 0;
  private speed: number;
  private isPaused = false;
  private isStopped = false;

  constructor(private readonly request: PlaybackRequest) {
    this.speed = request.speed;
    this.sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    this.sound.addPlayBackListener(({ currentPosition, duration }) =>
      this.handleProgress(currentPosition, duration),
    );
    this.sound.addPlaybackEndListener(({ duration }) => this.handleEnd(duration));
    this.enqueueCommand(() => this.sound.startPlayer(request.uri));
    this.seekTo(request.startSec);
    this.setSpeed(request.speed);
  }

  pause(): void {
    this.isPaused = true;
    this.enqueueCommand(() => this.sound.pausePlayer());
  }

  resume(): void {
    // On iOS every resumePlayer call starts another progress timer.
    if (this.isPaused) {
      this.isPaused = false;
      this.setPosition(this.positionMs);
      this.enqueueCommand(() => this.sound.resumePlayer());
      this.setSpeed(this.speed);
    }
  }

  seekTo(positionSec: number): void {
    this.setPosition(positionSec * 1000);
    this.enqueueCommand(() => this.sound.seekToPlayer(positionSec * 1000));
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    // Android's MediaPlayer starts playing when its speed is set.
    if (!this.isPaused) {
      this.enqueueCommand(() => this.sound.setPlaybackSpeed(speed));
    }
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.progressCheck);
    this.sound.removePlayBackListener();
    this.sound.removePlaybackEndListener();
    this.enqueueCommand(() => this.sound.stopPlayer());
  }

  /** The library rejects a command until startPlayer has resolved, and Android runs commands in parallel. */
  private enqueueCommand(command: () => Promise<unknown>): void {
    this.pendingCommandCount++;
    this.lastCommand = this.lastCommand
      .then(command)
      .catch(() => this.isStopped || this.request.onError())
      .finally(() => this.pendingCommandCount--);
  }

  private isPlaying(): boolean {
    return this.pendingCommandCount === 0 && !this.isPaused && !this.isStopped;
  }

  private setPosition(positionMs: number): void {
    this.positionMs = positionMs;
    this.positionUpdatedAtMs = Date.now();
  }

  /** On Android the library only stops sending progress when a started stream fails. */
  private checkProgress(): void {
    this.missedCheckCount = this.isPlaying() ? this.missedCheckCount + 1 : 0;
    if (Platform.OS === 'android' && this.missedCheckCount === MAX_MISSED_CHECK_COUNT) {
      this.request.onError();
    }
  }

  private handleProgress(positionMs: number, durationMs: number): void {
    this.missedCheckCount = 0;
    if (this.isPlaying() && positionMs !== durationMs) {
      this.setPosition(positionMs);
      this.request.onProgress(positionMs / 1000, durationMs / 1000);
    }
  }

  private handleEnd(durationMs: number): void {
    if (this.isStopped) {
      return;
    }
    // iOS sends no progress while a list scrolls, so the position is extrapolated.
    const positionMs = this.positionMs + (Date.now() - this.positionUpdatedAtMs) * this.speed;
    if (Platform.OS === 'ios' && durationMs - positionMs > END_TOLERANCE_MS) {
      this.isPaused = true;
      this.request.onInterrupt();
    } else {
      clearInterval(this.progressCheck);
      this.request.onEnd();
    }
  }
}
