import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceProvider';
import type { ActiveSegment, RecordedAudio } from '../../../services/AudioRecorder';
import { selectActiveRecordingId } from '../../../store/recordings/recordingSelectors';
import { useAppStateChange } from '../../../utils/useAppStateChange';

export interface VoiceProgress {
  durationSec: number;
  /** The latest input levels, oldest first. */
  inputLevels: number[];
}

type RecorderErrorCode = 'microphoneDenied' | 'microphoneBusy' | 'meetingInProgress';

export interface VoiceRecorder {
  /** Null unless the microphone is on. */
  progress: VoiceProgress | null;
  errorCode: RecorderErrorCode | null;
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Stops and drops the audio. */
  cancel: () => Promise<unknown>;
}

const MAX_DURATION_SEC = 300;
const INITIAL_PROGRESS: VoiceProgress = { durationSec: 0, inputLevels: Array(28).fill(0) };

/** Records one clip. An interruption, the length limit, leaving the foreground and unmounting all stop it. */
export function useVoiceRecorder(onRecorded: (audio: RecordedAudio) => void): VoiceRecorder {
  const { audioRecorder } = useServices();
  const { store } = useWorkspace();
  const [progress, setProgress] = useState<VoiceProgress | null>(null);
  const [errorCode, setErrorCode] = useState<RecorderErrorCode | null>(null);
  // A promise, so that a stop during the start still releases the microphone.
  const segment = useRef<Promise<ActiveSegment | null> | null>(null);

  const releaseMicrophone = async (): Promise<RecordedAudio | null> => {
    const startedSegment = segment.current;
    segment.current = null;
    const audio = await (await startedSegment)?.stop().catch(() => setErrorCode('microphoneBusy'));
    setProgress(null);
    return audio ?? null;
  };

  const stop = async (): Promise<void> => {
    const audio = await releaseMicrophone();
    if (audio) {
      onRecorded(audio);
    }
  };

  const handleProgress = (durationSec: number, inputLevel: number): void => {
    setProgress(
      current =>
        current && { durationSec, inputLevels: [...current.inputLevels.slice(1), inputLevel] },
    );
    if (durationSec >= MAX_DURATION_SEC) {
      stop();
    }
  };

  const openMicrophone = async (): Promise<ActiveSegment | RecorderErrorCode> => {
    if (selectActiveRecordingId(store.getState()) !== null) {
      return 'meetingInProgress';
    }
    return (await audioRecorder.requestPermission())
      ? audioRecorder.startSegment({ onProgress: handleProgress, onInterrupt: stop })
      : 'microphoneDenied';
  };

  const startSegment = async (): Promise<ActiveSegment | null> => {
    const result = await openMicrophone().catch(() => 'microphoneBusy' as const);
    if (typeof result === 'string') {
      segment.current = null;
      setErrorCode(result);
      return null;
    }
    Keyboard.dismiss();
    setErrorCode(null);
    setProgress(INITIAL_PROGRESS);
    return result;
  };

  const start = async (): Promise<void> => {
    segment.current ??= startSegment();
    await segment.current;
  };

  // The permission prompt also makes the app inactive, but before there is any progress.
  useAppStateChange(isActive => !isActive && progress && stop());
  const stopOnUnmount = useEffectEvent(() => {
    stop();
  });
  useEffect(() => () => stopOnUnmount(), []);

  return { progress, errorCode, start, stop, cancel: releaseMicrophone };
}
