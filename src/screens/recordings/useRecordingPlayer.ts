import { type ComponentProps, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlayerBar } from '../../components/PlayerBar';
import { useWorkspace } from '../../context/WorkspaceProvider';
import {
  getTotalDurationSec,
  hasAudio,
  locatePosition,
  type Recording,
  type SegmentPosition,
} from '../../domain/recordings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAudioPlayer } from '../../hooks/useAudioPlayer';

interface RecordingPlayer {
  barProps: ComponentProps<typeof PlayerBar>;
  playFrom: (positionSec: number) => void;
  errorMessage: string | null;
}

/** Plays the segments of a recording as one track. With `autoplaySec`, it starts there by itself. */
export function useRecordingPlayer(recording: Recording, autoplaySec?: number): RecordingPlayer {
  const { t } = useTranslation();
  const { mediaFiles } = useWorkspace();
  const segments = recording.audioSegments;
  const [loadedFile, setLoadedFile] = useState<{ segmentIndex: number; uri: string }>();
  // Overrides the player's position until the segment that contains it plays.
  const [target, setTarget] = useState<SegmentPosition | null>(() =>
    locatePosition(segments, autoplaySec ?? 0),
  );
  const player = useAudioPlayer(() => playNextSegment());
  const position = target ?? {
    segmentIndex: loadedFile?.segmentIndex ?? 0,
    offsetSec: player.positionSec,
  };

  const loading = useAsyncAction(async (signal, newPosition: SegmentPosition) => {
    const { segmentIndex, offsetSec } = newPosition;
    player.pause();
    setTarget(newPosition);
    // After a failure the signed URL may have expired.
    const uri =
      loadedFile?.segmentIndex === segmentIndex && player.status !== 'failed'
        ? loadedFile.uri
        : await mediaFiles.getStreamUri(segments[segmentIndex]?.mediaId ?? '');
    if (!signal.aborted) {
      setLoadedFile({ segmentIndex, uri });
      setTarget(null);
      player.play(uri, offsetSec);
    }
  });
  const playFrom = (positionSec: number): Promise<void> =>
    loading.run(locatePosition(segments, positionSec));
  const playNextSegment = (): void => {
    const segmentIndex = position.segmentIndex + 1;
    if (segmentIndex < segments.length) {
      loading.run({ segmentIndex, offsetSec: 0 });
    } else {
      setTarget({ segmentIndex: 0, offsetSec: 0 });
    }
  };
  const pausePlayback = (): void => {
    loading.cancel();
    player.pause();
  };

  const isPlayable = hasAudio(recording);
  const applyAvailability = useEffectEvent(() => {
    if (!isPlayable) {
      pausePlayback();
    } else if (autoplaySec !== undefined) {
      playFrom(autoplaySec);
    }
  });
  useEffect(() => applyAvailability(), [isPlayable]);

  const status = loading.isRunning ? 'loading' : player.status;
  const isActive = status === 'playing' || status === 'loading';
  return {
    playFrom,
    errorMessage:
      loading.errorCode === 'invalid_state'
        ? t('media.source.notUploaded')
        : (loading.errorMessage ?? (status === 'failed' ? t('media.player.failed') : null)),
    barProps: {
      status,
      positionSec:
        getTotalDurationSec(segments.slice(0, position.segmentIndex)) + position.offsetSec,
      durationSec: getTotalDurationSec(segments),
      speed: player.speed,
      onPlay: () => loading.run(position),
      onPause: pausePlayback,
      onSeek: positionSec =>
        isActive ? playFrom(positionSec) : setTarget(locatePosition(segments, positionSec)),
      onChangeSpeed: player.setSpeed,
    },
  };
}
