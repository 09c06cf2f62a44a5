import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ViewOnlyBadge } from '../../components/ViewOnlyBadge';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectIsAiAvailable } from '../../store/account';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { TaskAgentSection } from '../agents/TaskAgentSection';
import { SyncStatus } from '../sync/SyncStatus';
import { HelpMeStartButton } from '../task-steps/HelpMeStartButton';
import { SubtasksSection } from './SubtasksSection';
import { TaskFieldsCard } from './TaskFieldsCard';
import { TaskScheduleCard } from './TaskScheduleCard';
import { TaskTitleCard } from './TaskTitleCard';
import { useTaskHeaderActions } from './useTaskHeaderActions';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  const task = useSelector(state => selectTask(state, route.params.taskId));
  return task ? <TaskContent task={task} /> : <MissingRecordScreen />;
}

function TaskContent({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const role = useSelector(state => selectRole(state, task));
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const hasAgent = useSelector(state => selectHasAgent(state, task));
  const headerActions = useTaskHeaderActions(task, role);
  const canEdit = role !== 'viewer';
  const isSubtask = task.parentTaskId !== null;
  const canSuggestSteps =
    isAiAvailable && canEdit && !isSubtask && !hasAgent && task.status !== 'done';

  return (
    <Screen
      title={t(isSubtask ? 'tasks.subtask' : 'tasks.task')}
      actions={headerActions}
      footer={canSuggestSteps && <HelpMeStartButton task={task} />}
    >
      <ScreenScrollView>
        <SyncStatus isFlush />
        {!canEdit && <ViewOnlyBadge />}
        <TaskTitleCard task={task} canEdit={canEdit} />
        <TaskAgentSection taskId={task.id} />
        {!isSubtask && <SubtasksSection parent={task} role={role} />}
        <TaskScheduleCard task={task} canEdit={canEdit} />
        <TaskFieldsCard task={task} role={role} />
      </ScreenScrollView>
    </Screen>
  );
}
