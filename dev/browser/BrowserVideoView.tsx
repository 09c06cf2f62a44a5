import { type ReactNode, useImperativeHandle, useRef } from 'react';
import type { VideoViewProps } from '../../src/services/VideoView';

const VIDEO_STYLE = { width: '100%', height: '100%', backgroundColor: 'black' };

export function BrowserVideoView({
  ref,
  uri,
  startSec,
  onProgress,
  onError,
}: VideoViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    playFrom(positionSec) {
      if (video.current) {
        video.current.currentTime = positionSec;
        // A pause before playback has started rejects with AbortError.
        video.current.play().catch(error => error.name === 'AbortError' || onError());
      }
    },
    pause: () => video.current?.pause(),
  }));
  return (
    <video
      ref={video}
      src={`${uri}#t=${startSec ?? 0}`}
      controls
      autoPlay={startSec !== null}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onError={onError}
      style={VIDEO_STYLE}
    />
  );
}
