import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../server/src/domain/roles';
import type { Task } from '../../api/types';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { selectProject } from '../../store/projects/projectSelectors';
import { updateTask } from '../../store/tasks/taskActions';
import { selectTask } from '../../store/tasks/taskSelectors';
import { AssigneeRow } from '../agents/AssigneeRow';
import { useDescribePriority } from './pickers/useDescribePriority';
import { useTaskPickers } from './pickers/useTaskPickers';
import { TaskStatusRow } from './TaskStatusRow';
import { useMoveTask } from './useMoveTask';

/** A task's status, priority, estimate, project and assignee. */
export function TaskFieldsCard({ task, role }: { task: Task; role: Role }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const { formatDuration } = useFormatters();
  const project = useSelector(state => selectProject(state, task.projectId));
  const parent = useSelector(state => selectTask(state, task.parentTaskId));
  const priority = useDescribePriority()(task.priority);
  const { pickPriority, pickEstimate } = useTaskPickers(task, fields =>
    updateTask(store, task.id, fields),
  );
  const moveTask = useMoveTask(task);
  const canEdit = role !== 'viewer';
  const hasAssigneeRow = useSelector(
    state => selectHasAgent(state, task) || (canEdit && selectIsAiAvailable(state)),
  );

  return (
    <RowCard>
      <TaskStatusRow task={task} canEdit={canEdit} />
      <FormRow
        icon={priority.icon}
        iconTint={task.priority > 0 ? priority.iconTint : undefined}
        label={t('tasks.priority')}
        value={priority.label}
        onPress={canEdit ? pickPriority : undefined}
      />
      <FormRow
        icon="timer-outline"
        label={t('tasks.estimate')}
        value={task.estimateMin ? formatDuration(task.estimateMin) : t('tasks.noEstimate')}
        onPress={canEdit ? pickEstimate : undefined}
      />
      {parent ? (
        <FormRow
          icon="file-tree-outline"
          label={t('tasks.parent')}
          value={parent.title || t('common.untitled')}
          onPress={() => navigation.navigate('Task', { taskId: parent.id })}
        />
      ) : (
        <FormRow
          icon="folder-outline"
          label={t('tasks.project')}
          value={project ? project.title || t('common.untitled') : t('projects.inbox')}
          onPress={role === 'owner' ? moveTask : undefined}
        />
      )}
      {hasAssigneeRow && <AssigneeRow task={task} canEdit={canEdit} />}
    </RowCard>
  );
}
