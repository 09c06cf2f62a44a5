import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { useAppStateChange } from '../../utils/useAppStateChange';
import type { VideoViewProps } from '../VideoView';

export function NativeVideoView({
  ref,
  uri,
  startSec,
  onProgress,
  onError,
}: VideoViewProps): ReactNode {
  const video = useRef<VideoRef>(null);
  const pauseVideo = (): void => video.current?.pause();
  useImperativeHandle(ref, () => ({
    playFrom(positionSec) {
      video.current?.seek(positionSec);
      video.current?.resume();
    },
    pause: pauseVideo,
  }));

  const isFocused = useIsFocused();
  const latestPositionSec = useRef(startSec ?? 0);
  const [blurPositionSec, setBlurPositionSec] = useState<number | null>(null);
  useEffect(() => {
    if (!isFocused) {
      setBlurPositionSec(latestPositionSec.current);
    }
  }, [isFocused]);
  const startPosition = Math.round((blurPositionSec ?? startSec ?? 0) * 1000);
  const source = useMemo(() => ({ uri, startPosition }), [uri, startPosition]);

  // On Android the library misses a pause from its own controls, and would play again when the app returns.
  useAppStateChange(isActive => {
    if (Platform.OS === 'android' && !isActive) {
      pauseVideo();
    }
  });

  // On iOS a mounted player reverts every change of the audio session, so no screen above it could record.
  if (!isFocused) {
    return null;
  }
  return (
    <Video
      ref={video}
      source={source}
      controls
      paused={startSec === null || blurPositionSec !== null}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => {
        latestPositionSec.current = currentTime;
        onProgress(currentTime);
      }}
      // On Android the library reports unplugged headphones and a call, but keeps playing.
      onAudioBecomingNoisy={pauseVideo}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || pauseVideo()}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
