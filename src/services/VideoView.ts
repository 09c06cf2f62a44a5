import type { Ref } from 'react';

export interface VideoViewHandle {
  playFrom: (positionSec: number) => void;
  pause: () => void;
}

/** A view that fills its parent with a video and the system's playback controls. */
export interface VideoViewProps {
  ref: Ref<VideoViewHandle>;
  /** A local file or a URL. */
  uri: string;
  /** Plays from this second at once. With null, the video waits at its start. */
  startSec: number | null;
  onProgress: (positionSec: number) => void;
  onError: () => void;
}
