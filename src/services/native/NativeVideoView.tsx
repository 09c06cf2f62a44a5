import { type ReactNode, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoViewProps } from '../VideoView';

export function NativeVideoView({
  ref,
  uri,
  startSec,
  onProgress,
  onError,
}: VideoViewProps): ReactNode {
  const video = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri, startPosition: (startSec ?? 0) * 1000 }), [uri, startSec]);
  useImperativeHandle(ref, () => ({
    playFrom(positionSec) {
      video.current?.seek(positionSec);
      video.current?.resume();
    },
    pause: () => video.current?.pause(),
  }));
  return (
    <Video
      ref={video}
      source={source}
      controls
      paused={startSec === null}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
