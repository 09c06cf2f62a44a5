import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { compareStrings } from '../../domain/collections';
import { selectRole } from '../../store/access';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { selectOpenTasks } from '../../store/tasks/taskSelectors';
import { SelectionSheet } from '../knowledge/sheets/SelectionSheet';
import { useAssignTask } from './useAssignTask';

export function AssignTaskSheet({ agentId }: { agentId: string }): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const assignTask = useAssignTask();
  const tasks = useSelector(state =>
    selectOpenTasks(state)
      .filter(task => !selectHasAgent(state, task) && selectRole(state, task) !== 'viewer')
      .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
  );
  return (
    <SelectionSheet
      title={t('agents.assignTask')}
      emptyMessage={t('agents.noOpenTasks')}
      options={tasks.map(task => ({
        id: task.id,
        icon: task.projectId ? 'folder-outline' : 'inbox-outline',
        label: task.title,
        isSelected: false,
        onChange() {
          closeSheet();
          assignTask(task, agentId);
        },
      }))}
    />
  );
}
