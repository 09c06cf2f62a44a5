import type { AudioPlayer, Playback, PlaybackRequest } from '../../src/services/AudioPlayer';

/** A test simulates progress, the end or a failure by calling the callbacks of `request`. */
class FakePlayback implements Playback {
  state: 'playing' | 'paused' | 'stopped' = 'playing';
  positionSec: number;
  speed: number;

  constructor(readonly request: PlaybackRequest) {
    this.positionSec = request.startSec;
    this.speed = request.speed;
  }

  pause(): void {
    this.state = 'paused';
  }

  resume(): void {
    this.state = 'playing';
  }

  seekTo(positionSec: number): void {
    this.positionSec = positionSec;
  }

  setSpeed(speed: number): void {
    this.speed = speed;
  }

  stop(): void {
    this.state = 'stopped';
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  startPlayback(request: PlaybackRequest): Playback {
    const playback = new FakePlayback(request);
    this.playbacks.push(playback);
    return playback;
  }
}
