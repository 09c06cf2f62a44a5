import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/RecordCard';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Recording } from '../../domain/recordings';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectActiveRecordingId } from '../../store/recordings/recordingSelectors';
import { useRecordingActions } from './useRecordingActions';
import { useRecordingLabels } from './useRecordingLabels';
import { useStatusBadge } from './useStatusBadge';

interface RecordingCardProps {
  recording: Recording;
  /** Leaves out the project, which its screen already shows. */
  isProjectList: boolean;
}

export const RecordingCard = memo(function RecordingCardContent({
  recording,
  isProjectList,
}: RecordingCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const { title, dateAndTime, duration } = useRecordingLabels(recording);
  const statusBadge = useStatusBadge(recording);
  const { actions, deleteAction } = useRecordingActions(recording);
  const openMenu = useOpenContextMenu(title, actions);
  const project = useSelector(state => selectProject(state, recording.projectId));
  const isActive = useSelector(state => selectActiveRecordingId(state) === recording.id);
  const openRecording = (): void =>
    isActive
      ? navigation.navigate('Recorder', {})
      : navigation.navigate('Recording', { recordingId: recording.id });

  return (
    <SwipeRow actions={isActive ? [] : [{ ...deleteAction, label: t('common.delete') }]}>
      <RecordCard
        icon="microphone-outline"
        hue="red"
        title={title}
        badges={[
          statusBadge,
          { label: dateAndTime },
          recording.hasEnded && { icon: 'clock-outline', label: duration },
          !isProjectList &&
            project && { icon: 'folder-outline', label: project.title || t('common.untitled') },
        ]}
        description={recording.summary ?? ''}
        actions={isActive ? [] : actions}
        onPress={openRecording}
        onLongPress={isActive ? undefined : openMenu}
      />
    </SwipeRow>
  );
});
