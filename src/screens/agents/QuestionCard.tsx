import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Icon } from '../../components/Icon';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectTaskRun } from '../../store/agents/assignmentSelectors';
import { RunCard } from './run/RunCard';

/** A paused run in the list of its agent's tasks. */
export function QuestionCard({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  return (
    <RunCard
      task={task}
      run={useSelector(state => selectTaskRun(state, task))}
      title={task.title || t('common.untitled')}
      trailing={<Icon name="chevron-right" color="mutedText" />}
      onTitlePress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}
