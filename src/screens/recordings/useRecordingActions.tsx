import { useTranslation } from 'react-i18next';
import { hasCompleteTranscript } from '../../../server/src/domain/recordings';
import type { Action } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { formatRecordingText, hasAudio, type Recording } from '../../domain/recordings';
import { useCopyText } from '../../hooks/useCopyText';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { updateRecording } from '../../store/recordings/recordingActions';
import { selectRecording } from '../../store/recordings/recordingSelectors';
import { RenameSheet } from '../knowledge/sheets/RenameSheet';
import { usePickProject } from './usePickProject';

/** The menu of a recording. Its last action is `deleteAction`. */
export function useRecordingActions(
  recording: Recording,
  onDelete?: () => void,
): { actions: Action[]; deleteAction: Action } {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const deleteRecord = useDeleteRecord();
  const { id } = recording;
  const pickProject = usePickProject(recording.projectId, projectId =>
    updateRecording(store, id, { projectId }),
  );

  const renameRecording = (): Promise<void> =>
    openSheet(
      <RenameSheet
        selectName={state => selectRecording(state, id)?.title}
        onSave={title => updateRecording(store, id, { title }, { isAutosave: true })}
      />,
    );
  const deleteAudio = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('recordings.deleteAudioTitle'),
      message: t('recordings.deleteAudioMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateRecording(store, id, { keepAudio: false }, { localFields: { isAudioDeleted: true } });
    }
  };
  const deleteAction: Action = {
    icon: 'trash-can-outline',
    label: t('recordings.delete'),
    isDestructive: true,
    onPress: () => {
      onDelete?.();
      deleteRecord('recording', id);
    },
  };

  const actions: Action[] = [
    { icon: 'pencil-outline', label: t('knowledge.rename'), onPress: renameRecording },
    { icon: 'folder-outline', label: t('notes.move'), onPress: pickProject },
  ];
  if (recording.transcript !== null) {
    const copyRecording = (): void => copyText(formatRecordingText(recording));
    actions.push({ icon: 'content-copy', label: t('notes.copyText'), onPress: copyRecording });
  }
  if (hasCompleteTranscript(recording) && hasAudio(recording)) {
    actions.push({ icon: 'volume-off', label: t('recordings.deleteAudio'), onPress: deleteAudio });
  }
  return { actions: [...actions, deleteAction], deleteAction };
}
