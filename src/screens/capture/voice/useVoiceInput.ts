import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../../api/types';
import { useShowToast } from '../../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { type AiDisclosure, useAiAccess } from '../../../hooks/useAiAccess';
import { type AsyncAction, useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { RecordedAudio } from '../../../services/AudioRecorder';
import { setPendingClip } from '../../../store/captures/pendingClip';
import { selectCanTranscribe } from '../../../store/recordings/recordingSelectors';
import { useKeepAudio } from './useKeepAudio';
import { useVoiceRecorder, type VoiceRecorder } from './useVoiceRecorder';

export interface VoiceInput {
  recorder: VoiceRecorder;
  /** A clip that is not yet transcribed, kept or discarded. */
  audio: RecordedAudio | null;
  /** The model found no words in `audio`. */
  isSilent: boolean;
  canTranscribe: boolean;
  transcription: AsyncAction<[audio: RecordedAudio]>;
  keepAudio: () => Promise<void>;
  discardAudio: (audio: RecordedAudio) => void;
}

/** Turns speech into text. Audio that is left when the sheet closes or the app is killed is kept as a recording. */
export function useVoiceInput(
  projectId: string | null,
  onTranscript: (text: string) => void,
): VoiceInput {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { store, fileClient, mediaFiles, syncEngine } = useWorkspace();
  const canTranscribe = useSelector(selectCanTranscribe);
  const requestAiAccess = useAiAccess();
  const showToast = useShowToast();
  const saveRecording = useKeepAudio(projectId);
  const [audio, setAudio] = useState<RecordedAudio | null>(null);
  const [isSilent, setIsSilent] = useState(false);
  const isMounted = useRef(false);

  const request = useAsyncAction(async (signal, clip: RecordedAudio) => {
    // The server must have the consent that was just given.
    await syncEngine.flushQueue(signal);
    const { text } = await fileClient.uploadFile<Schemas['Dictation']>('/ai/transcription', clip, {
      fields: { language: locale },
      signal,
    });
    setPendingClip(store, null);
    setIsSilent(text === '');
    if (text !== '') {
      onTranscript(text);
      setAudio(null);
    }
  });

  const transcribeWithAccess = async (clip: RecordedAudio): Promise<void> => {
    const disclosure: AiDisclosure = {
      categories: ['audio'],
      message: t('capture.voice.consentMessage'),
      items: [{ icon: 'waveform', label: t('capture.voice.consentAudio') }],
    };
    if (await requestAiAccess(disclosure, 'transcriptionMinutes')) {
      await request.run(clip);
    }
  };

  const persistClip = async (clip: RecordedAudio): Promise<RecordedAudio> => {
    const mediaId = createUuid();
    const uri = await mediaFiles.addFile(mediaId, clip);
    const { name, mime, bytes, durationSec } = clip;
    setPendingClip(store, { mediaId, projectId, name, mime, bytes, durationSec });
    return { ...clip, uri };
  };

  /** Makes `sourceClip` the sheet's `audio`. If the sheet has closed, saves it as a recording and returns null. */
  const acceptClip = async (sourceClip: RecordedAudio): Promise<RecordedAudio | null> => {
    // If the device is full, the temporary file can still be transcribed.
    const clip = await persistClip(sourceClip).catch(() => sourceClip);
    if (!isMounted.current) {
      await saveRecording(clip);
      return null;
    }
    request.cancel();
    setAudio(clip);
    setIsSilent(false);
    return clip;
  };

  const recorder = useVoiceRecorder(async recordedClip => {
    const clip = await acceptClip(recordedClip);
    if (clip && canTranscribe) {
      await transcribeWithAccess(clip);
    }
  });

  const discardAudio = (clip: RecordedAudio): void => {
    setPendingClip(store, null);
    setAudio(null);
    showToast({
      message: t('common.deleted'),
      actions: [{ label: t('common.undo'), onPress: () => acceptClip(clip) }],
    });
  };

  const keepAudio = async (): Promise<void> => {
    // Cleared first, so that a second tap or closing the sheet cannot save it again.
    setAudio(null);
    if (audio && !(await saveRecording(audio))) {
      setAudio(audio);
    }
  };

  const keepRemainingAudio = useEffectEvent(() => !isSilent && keepAudio());
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      keepRemainingAudio();
    };
  }, []);

  return {
    recorder,
    audio,
    isSilent,
    canTranscribe,
    transcription: { ...request, run: transcribeWithAccess },
    keepAudio,
    discardAudio,
  };
}
