import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import type { ListSection } from '../../components/screen/useSectionItems';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectCanTranscribe, selectRecordings } from '../../store/recordings/recordingSelectors';
import { buildEmptyItem } from '../sync/SyncedList';
import { RecordingCard } from './RecordingCard';

/** The recordings of a project, or without `projectId` all of them. */
export function useRecordingsSection(projectId?: string): ListSection {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const canTranscribe = useSelector(selectCanTranscribe);
  const isProjectList = projectId !== undefined;
  const recordings = useSelector(state =>
    selectRecordings(state).filter(
      recording => !isProjectList || recording.projectId === projectId,
    ),
  );
  const recordAction = {
    label: t('recordings.new'),
    onPress: () => navigation.navigate('Recorder', { projectId }),
  };

  const emptyItem = buildEmptyItem({
    icon: 'microphone-outline',
    title: t('recordings.emptyTitle'),
    message: t(canTranscribe ? 'recordings.emptyMessage' : 'recordings.emptyMessageWithoutAi'),
    actions: [{ ...recordAction, icon: 'microphone' }],
  });
  const items = [
    { key: 'add-recording', element: <AddRow {...recordAction} /> },
    ...recordings.map(recording => ({
      key: recording.id,
      element: <RecordingCard recording={recording} isProjectList={isProjectList} />,
    })),
  ];
  return {
    key: 'recordings',
    label: t('recordings.title'),
    count: recordings.length,
    items: recordings.length > 0 ? items : [emptyItem],
  };
}
