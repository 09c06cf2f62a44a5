import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteCard } from '../../components/DeleteCard';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ViewOnlyBadge } from '../../components/ViewOnlyBadge';
import { useSelector } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectIsAiAvailable } from '../../store/account';
import { selectTask } from '../../store/tasks/taskSelectors';
import { TaskAgentSection } from '../agents/TaskAgentSection';
import { SyncStatus } from '../sync/SyncStatus';
import { HelpMeStartButton } from '../task-steps/HelpMeStartButton';
import { SubtasksSection } from './SubtasksSection';
import { TaskFieldsCard } from './TaskFieldsCard';
import { TaskTitleCard } from './TaskTitleCard';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactNode {
  const { t } = useTranslation();
  const deleteRecord = useDeleteRecord();
  const task = useSelector(state => selectTask(state, route.params.taskId));
  const role = useSelector(state => task && selectRole(state, task));
  const isAiAvailable = useSelector(selectIsAiAvailable);
  if (!task || !role) {
    return <MissingRecordScreen />;
  }

  const canEdit = role !== 'viewer';
  const canSuggestSteps =
    isAiAvailable && canEdit && task.parentTaskId === null && task.status !== 'done';
  const deleteTask = (): void => {
    navigation.goBack();
    deleteRecord('task', task.id);
  };

  return (
    <Screen
      title={t(task.parentTaskId ? 'tasks.subtask' : 'tasks.task')}
      footer={canSuggestSteps && <HelpMeStartButton task={task} />}
    >
      <ScreenScrollView>
        <SyncStatus />
        {!canEdit && <ViewOnlyBadge />}
        <TaskTitleCard task={task} canEdit={canEdit} />
        <TaskAgentSection taskId={task.id} />
        <TaskFieldsCard task={task} role={role} />
        {task.parentTaskId === null && <SubtasksSection parent={task} canEdit={canEdit} />}
        {role === 'owner' && <DeleteCard label={t('tasks.delete')} onPress={deleteTask} />}
      </ScreenScrollView>
    </Screen>
  );
}
