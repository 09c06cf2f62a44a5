import { type ReactNode, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import type { VideoViewProps } from '../../src/services/VideoView';

/** Shows its state as text. A test fires `progress` or `error` on it. */
export function FakeVideoView({ ref, startSec }: VideoViewProps): ReactNode {
  const [playingFromSec, setPlayingFromSec] = useState(startSec);
  useImperativeHandle(ref, () => ({
    playFrom: setPlayingFromSec,
    pause: () => setPlayingFromSec(null),
  }));
  return (
    <Text testID="video-view">
      {playingFromSec === null ? 'paused' : `playing from ${playingFromSec}`}
    </Text>
  );
}
