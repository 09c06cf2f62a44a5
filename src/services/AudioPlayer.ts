export interface PlaybackRequest {
  /** A local file or a URL. */
  uri: string;
  startSec: number;
  speed: number;
  /** Called several times a second while sound is playing. */
  onProgress: (positionSec: number, durationSec: number) => void;
  onEnd: () => void;
  /** The system paused the playback, for example for a phone call. */
  onInterrupt: () => void;
  onError: () => void;
}

/** Commands may be sent while the file is still loading. A failure is reported to `onError`. */
export interface Playback {
  pause: () => void;
  resume: () => void;
  seekTo: (positionSec: number) => void;
  setSpeed: (speed: number) => void;
  /** Releases the file. No callback runs afterwards. */
  stop: () => void;
}

export interface AudioPlayer {
  /** Do not call it during a recording: iOS has one audio session, which this switches to playback. */
  startPlayback: (request: PlaybackRequest) => Playback;
}
