import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components/ToastProvider';
import { useWorkspace } from '../../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import type { RecordedAudio } from '../../../services/AudioRecorder';
import { setPendingClip } from '../../../store/captures/pendingClip';
import { saveAudioAsRecording } from '../../../store/recordings/recordingActions';

/** Returns a function that saves a clip as a recording, reports the outcome and resolves to whether it is saved. */
export function useKeepAudio(projectId: string | null): (audio: RecordedAudio) => Promise<boolean> {
  const { t } = useTranslation();
  const { store, uploadQueue } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();

  return async audio => {
    try {
      const { id: mediaId } = await uploadQueue.addFile(audio);
      const recordingId = saveAudioAsRecording(
        store,
        { mediaId, durationSec: audio.durationSec },
        projectId,
      );
      setPendingClip(store, null);
      showToast({
        message: t('capture.voice.kept'),
        actions: [
          {
            label: t('common.open'),
            onPress: () => navigation.navigate('Recording', { recordingId }),
          },
        ],
      });
      return true;
    } catch {
      showToast({ message: t('capture.voice.keepFailed') });
      return false;
    }
  };
}
