import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PlayerBar } from '../../components/PlayerBar';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem } from '../../components/screen/ScreenList';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { hasAudio, type Recording } from '../../domain/recordings';
import { type ScreenProps, useWorkspaceNavigation } from '../../navigation/routes';
import { selectProject } from '../../store/projects/projectSelectors';
import { updateRecording } from '../../store/recordings/recordingActions';
import { selectRecording } from '../../store/recordings/recordingSelectors';
import { SyncedList } from '../sync/SyncedList';
import { RecordingOptionsCard } from './RecordingOptionsCard';
import { RecordingStatus } from './status/RecordingStatus';
import { SummaryCard } from './SummaryCard';
import { useRecordingActions } from './useRecordingActions';
import { useRecordingLabels } from './useRecordingLabels';
import { useRecordingPlayer } from './useRecordingPlayer';
import { useTranscriptSection } from './useTranscriptSection';

export function RecordingScreen({ route }: ScreenProps<'Recording'>): ReactNode {
  const { recordingId, startSec } = route.params;
  const recording = useSelector(state => selectRecording(state, recordingId));
  return recording ? (
    <RecordingContent key={startSec} recording={recording} startSec={startSec} />
  ) : (
    <MissingRecordScreen />
  );
}

interface RecordingContentProps {
  recording: Recording;
  startSec: number | undefined;
}

function RecordingContent({ recording, startSec }: RecordingContentProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const { title, date, duration } = useRecordingLabels(recording);
  const project = useSelector(state => selectProject(state, recording.projectId));
  const { actions } = useRecordingActions(recording, navigation.goBack);
  const { barProps, playFrom, errorMessage } = useRecordingPlayer(recording, startSec);
  const isPlayable = hasAudio(recording);
  const transcriptItems = useTranscriptSection(recording, {
    startSec,
    positionSec: barProps.positionSec,
    playFrom: isPlayable ? playFrom : undefined,
  });

  const overview = (
    <>
      {errorMessage !== null && isPlayable && (
        <Notice
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: barProps.onPlay }}
        />
      )}
      <RecordingStatus recording={recording} />
      {recording.summary !== null && <SummaryCard recording={recording} />}
      {recording.transcript === null && recording.state !== 'processing' && (
        <RecordingOptionsCard
          options={recording}
          onChange={changes => updateRecording(store, recording.id, changes)}
        />
      )}
    </>
  );
  const openMenu = (): Promise<void> => openSheet(<MenuSheet title={title} actions={actions} />);
  return (
    <Screen
      title={title}
      subtitle={[date, duration, project?.title].filter(Boolean).join(' · ')}
      actions={[{ icon: 'dots-horizontal', label: t('common.more'), onPress: openMenu }]}
      footer={isPlayable && <PlayerBar {...barProps} />}
    >
      <SyncedList items={[buildInsetItem('overview', overview), ...transcriptItems]} />
    </Screen>
  );
}
