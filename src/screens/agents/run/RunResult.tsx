import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas, Task } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useSelector } from '../../../context/WorkspaceProvider';
import { selectRole } from '../../../store/access';
import { SearchResultCard } from '../../search/SearchResultCard';
import { useTaskCompletion } from '../../tasks/useTaskCompletion';
import { SuggestedSubtasks } from './SuggestedSubtasks';
import { useResultNoteAction } from './useResultNoteAction';

interface RunResultProps {
  task: Task;
  runId: string;
  result: Schemas['AgentRunResult'];
}

export function RunResult({ task, runId, result }: RunResultProps): ReactNode {
  const { t } = useTranslation();
  const canEdit = useSelector(state => selectRole(state, task) !== 'viewer');
  const { status, toggleTask } = useTaskCompletion(task);
  const noteAction = useResultNoteAction(runId, task.title, result);
  const canUpdateTask = canEdit && status !== 'done';

  return (
    <>
      <Text variant="control" selectable>
        {result.text}
      </Text>
      {result.citations.length > 0 && (
        <Text role="heading" variant="section" color="secondaryText" style={styles.heading}>
          {t('agents.sources')}
        </Text>
      )}
      {result.citations.map((citation, index) => (
        <SearchResultCard key={index} result={citation} isMuted />
      ))}
      {canUpdateTask && task.parentTaskId === null && (
        <SuggestedSubtasks parent={task} titles={result.subtasks} />
      )}
      <ChipRow>
        {canUpdateTask && (
          <Button label={t('agents.completeTask')} size="small" isWide onPress={toggleTask} />
        )}
        <Button {...noteAction} size="small" variant="secondary" isWide />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 6 } });
