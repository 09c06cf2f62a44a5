import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Composer } from '../../components/Composer';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { compareStrings } from '../../domain/collections';
import { useLocalValue } from '../../hooks/useLocalValue';
import { selectRole } from '../../store/access';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { createTask } from '../../store/tasks/taskActions';
import { selectOpenTasks, selectTask } from '../../store/tasks/taskSelectors';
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
    >
      <NewTaskComposer agentId={agentId} />
    </TaskPickerSheet>
  );
}

/** Creates a task in the Inbox and assigns it. Unsent text survives closing the sheet. */
function NewTaskComposer({ agentId }: { agentId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const closeSheet = useCloseSheet();
  const assignTask = useAssignTask();
  const [draft, setDraft] = useLocalValue({ key: 'agentTaskDraft', defaultValue: '' });
  const assignNewTask = (title: string): void => {
    const taskId = createTask(store, { title });
    const task = selectTask(store.getState(), taskId);
    setDraft('');
    closeSheet();
    if (task) {
      assignTask(task, agentId);
    }
  };
  return (
    <Composer
      variant="muted"
      icon="plus"
      label={t('agents.newTask')}
      sendLabel={t('agents.assignNewTask')}
      maxLength={MAX_TITLE_LENGTH}
      value={draft}
      onChangeText={setDraft}
      onSend={assignNewTask}
    />
  );
}
