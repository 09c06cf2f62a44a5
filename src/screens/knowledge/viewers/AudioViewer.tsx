import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { PlayerBar } from '../../../components/PlayerBar';
import { Screen } from '../../../components/screen/Screen';
import { buildInsetItem, ScreenList } from '../../../components/screen/ScreenList';
import { useAudioPlayer } from '../../../hooks/useAudioPlayer';
import { MediaPlaceholder } from '../../media/MediaPlaceholder';
import { useMediaSource } from '../../media/useMediaSource';
import { useTranscriptItems } from './useTranscriptItems';
import type { ViewerProps } from './viewerProps';

/** Starts playing by itself only if it is opened at a second. */
export function AudioViewer({ item, location, header, overview }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const { uri, ...source } = useMediaSource(item.mediaId ?? '', 'stream');
  const player = useAudioPlayer();
  const playFrom = uri === null ? undefined : (startSec?: number) => player.play(uri, startSec);
  const transcriptItems = useTranscriptItems({ item, location }, player.positionSec, playFrom);

  const isFocused = useIsFocused();
  const autoplaySec = useRef(location.startSec ?? null);
  const startAutoplay = useEffectEvent(() => {
    if (autoplaySec.current !== null && isFocused) {
      player.seekTo(autoplaySec.current);
      playFrom?.(autoplaySec.current);
    }
  });
  useEffect(() => startAutoplay(), [uri]);
  // The signed URL may have expired, so a retry requests a new one.
  const retryPlayback = (): void => {
    autoplaySec.current = player.positionSec;
    source.retry();
  };

  const statusElement =
    uri === null ? (
      <MediaPlaceholder {...source} />
    ) : (
      player.status === 'failed' && (
        <Notice
          message={t('media.player.failed')}
          action={{ label: t('common.retry'), onPress: retryPlayback }}
        />
      )
    );
  const playerBar = playFrom && (
    <PlayerBar
      status={player.status}
      positionSec={player.positionSec}
      durationSec={player.durationSec || (item.durationSec ?? 0)}
      speed={player.speed}
      onPlay={player.status === 'failed' ? retryPlayback : playFrom}
      onPause={player.pause}
      onSeek={player.seekTo}
      onChangeSpeed={player.setSpeed}
    />
  );
  return (
    <Screen {...header} footer={playerBar}>
      <ScreenList
        items={[
          { key: 'overview', element: overview },
          ...(statusElement ? [buildInsetItem('status', statusElement)] : []),
          ...(source.status === 'offline' ? [] : transcriptItems),
        ]}
      />
    </Screen>
  );
}
