import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../context/ServicesContext';
import { useWorkspace } from '../context/WorkspaceProvider';
import type { Playback } from '../services/AudioPlayer';

type PlaybackStatus = 'paused' | 'loading' | 'playing' | 'failed';

interface AudioPlayerControls {
  status: PlaybackStatus;
  positionSec: number;
  /** 0 until a file has loaded. */
  durationSec: number;
  speed: number;
  /** Loads `uri` unless it is the current file. `startSec` defaults to `positionSec`. */
  play: (uri: string, startSec?: number) => void;
  pause: () => void;
  /** Also works before a file has loaded. */
  seekTo: (positionSec: number) => void;
  setSpeed: (speed: number) => void;
}

/**
 * Plays one file at a time. It pauses when another screen covers the calling one and stops on unmount.
 * At the end of a file it rewinds and calls `onEnd`, which may play the next file.
 */
export function useAudioPlayer(onEnd?: () => void): AudioPlayerControls {
  const { t } = useTranslation();
  const { audioPlayer } = useServices();
  const { recordingSession } = useWorkspace();
  const showToast = useShowToast();
  const [status, setStatus] = useState<PlaybackStatus>('paused');
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);
  const [speed, setSpeedState] = useState(1);
  const loadedFile = useRef<{ uri: string; playback: Playback } | null>(null);
  const latestOnEnd = useRef(onEnd);
  useLayoutEffect(() => {
    latestOnEnd.current = onEnd;
  });

  const unloadFile = (newStatus: PlaybackStatus): void => {
    loadedFile.current?.playback.stop();
    loadedFile.current = null;
    setStatus(newStatus);
  };
  const loadFile = (uri: string, startSec: number): void => {
    unloadFile('loading');
    setPositionSec(startSec);
    const playback = audioPlayer.startPlayback({
      uri,
      startSec,
      speed,
      onProgress(newPositionSec, newDurationSec) {
        setStatus('playing');
        setPositionSec(newPositionSec);
        setDurationSec(newDurationSec);
      },
      onEnd() {
        unloadFile('paused');
        setPositionSec(0);
        latestOnEnd.current?.();
      },
      onInterrupt: () => setStatus('paused'),
      onError: () => unloadFile('failed'),
    });
    loadedFile.current = { uri, playback };
  };
  const seekTo = (newPositionSec: number): void => {
    loadedFile.current?.playback.seekTo(newPositionSec);
    setPositionSec(newPositionSec);
  };
  const play = (uri: string, startSec = positionSec): void => {
    if (recordingSession.stateStore.getState().status === 'recording') {
      // Playback would take over iOS's only audio session and end the recording.
      seekTo(startSec);
      showToast({ message: t('recordings.playbackBlocked') });
    } else if (loadedFile.current?.uri === uri) {
      seekTo(startSec);
      loadedFile.current.playback.resume();
      setStatus('playing');
    } else {
      loadFile(uri, startSec);
    }
  };
  const pause = (): void => {
    if (loadedFile.current) {
      loadedFile.current.playback.pause();
      setStatus('paused');
    }
  };
  const setSpeed = (newSpeed: number): void => {
    loadedFile.current?.playback.setSpeed(newSpeed);
    setSpeedState(newSpeed);
  };

  const isFocused = useIsFocused();
  const pauseOnBlur = useEffectEvent(pause);
  useEffect(() => {
    if (!isFocused) {
      pauseOnBlur();
    }
  }, [isFocused]);
  const unloadOnUnmount = useEffectEvent(() => unloadFile('paused'));
  useEffect(() => () => unloadOnUnmount(), []);

  return { status, positionSec, durationSec, speed, play, pause, seekTo, setSpeed };
}
