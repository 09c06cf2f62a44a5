import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../context/WorkspaceProvider';
import { compareStrings } from '../../domain/collections';
import { selectRole } from '../../store/access';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { selectOpenTasks } from '../../store/tasks/taskSelectors';
import { TaskPickerSheet } from '../tasks/pickers/TaskPickerSheet';
import { useAssignTask } from './useAssignTask';

export function AssignTaskSheet({ agentId }: { agentId: string }): ReactNode {
  const { t } = useTranslation();
  const assignTask = useAssignTask();
  const tasks = useSelector(state =>
    selectOpenTasks(state)
      .filter(task => !selectHasAgent(state, task) && selectRole(state, task) !== 'viewer')
      .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
  );
  return (
    <TaskPickerSheet
      title={t('agents.assignTask')}
      emptyMessage={t('agents.noOpenTasks')}
      tasks={tasks}
      onSelect={task => assignTask(task, agentId)}
    />
  );
}
