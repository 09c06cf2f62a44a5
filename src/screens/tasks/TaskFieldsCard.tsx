import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../server/src/domain/roles';
import type { Task } from '../../api/types';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { FormRow, FormRowLayout } from '../../components/FormRow';
import { Text } from '../../components/Text';
import { ValueChip } from '../../components/ValueChip';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { getTaskStart } from '../../domain/reminders';
import { isOverdue } from '../../domain/tasks/schedule';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { selectProject } from '../../store/projects/projectSelectors';
import { skipMissedOccurrences, updateTask } from '../../store/tasks/taskActions';
import { selectTask } from '../../store/tasks/taskSelectors';
import { useClockValue } from '../../utils/useNow';
import { AssigneeRow } from '../agents/AssigneeRow';
import { PermissionNotice } from '../reminders/PermissionNotice';
import { ReminderRow } from '../reminders/ReminderRow';
import { useDescribePriority } from './pickers/useDescribePriority';
import { useTaskPickers } from './pickers/useTaskPickers';
import { TaskStatusRow } from './TaskStatusRow';

export function TaskFieldsCard({ task, role }: { task: Task; role: Role }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const { formatDue, formatDuration, formatRepeatRule } = useFormatters();
  const project = useSelector(state => selectProject(state, task.projectId));
  const parent = useSelector(state => selectTask(state, task.parentTaskId));
  const isTaskOverdue = useClockValue(now => isOverdue(task, now));
  const priority = useDescribePriority()(task.priority);
  const allPickers = useTaskPickers(task, fields => updateTask(store, task.id, fields));
  const canEdit = role !== 'viewer';
  const hasAssigneeRow = useSelector(
    state => selectHasAgent(state, task) || (canEdit && selectIsAiAvailable(state)),
  );
  const pickers = canEdit ? allPickers : undefined;
  const start = getTaskStart(task);
  const changeReminder = (reminderMin: number | null): void =>
    updateTask(store, task.id, { reminderMin });

  return (
    <>
      <RowCard>
        <FormRowLayout icon="calendar-blank-outline" label={t('tasks.due')}>
          {isTaskOverdue && <Badge label={t('tasks.overdue')} hue="red" />}
          {canEdit ? (
            <ValueChip
              label={t('tasks.due')}
              value={formatDue(task)}
              onPress={allPickers.pickSchedule}
            />
          ) : (
            <Text variant="control" color="mutedText">
              {formatDue(task)}
            </Text>
          )}
        </FormRowLayout>
        {start === null ? (
          <FormRow
            icon="bell-outline"
            label={t('reminders.row')}
            value={t('reminders.needsDate')}
            onPress={pickers?.pickSchedule}
          />
        ) : (
          <ReminderRow
            start={start}
            reminderMin={task.reminderMin}
            onChange={canEdit ? changeReminder : undefined}
          />
        )}
        {!parent && (
          <FormRow
            icon="repeat"
            label={t('tasks.repeat')}
            value={task.repeatRule ? formatRepeatRule(task.repeatRule) : t('tasks.never')}
            onPress={pickers?.pickRepeat}
          />
        )}
        {canEdit && isTaskOverdue && task.repeatRule !== null && (
          <FormRow
            icon="skip-next-outline"
            label={t('tasks.skipMissed')}
            onPress={() => skipMissedOccurrences(store, task)}
          />
        )}
        <TaskStatusRow task={task} canEdit={canEdit} />
        <FormRow
          icon="flag-outline"
          label={t('tasks.priority')}
          value={priority.label}
          onPress={pickers?.pickPriority}
        />
        <FormRow
          icon="timer-outline"
          label={t('tasks.estimate')}
          value={task.estimateMin ? formatDuration(task.estimateMin) : t('tasks.noEstimate')}
          onPress={pickers?.pickEstimate}
        />
        {parent ? (
          <FormRow
            icon="file-tree-outline"
            label={t('tasks.parent')}
            value={parent.title}
            onPress={() => navigation.navigate('Task', { taskId: parent.id })}
          />
        ) : (
          <FormRow
            icon="folder-outline"
            label={t('tasks.project')}
            value={project?.title ?? t('projects.inbox')}
            onPress={role === 'owner' ? allPickers.pickProject : undefined}
          />
        )}
        {hasAssigneeRow && <AssigneeRow task={task} canEdit={canEdit} />}
      </RowCard>
      {start !== null && task.reminderMin !== null && <PermissionNotice />}
    </>
  );
}
