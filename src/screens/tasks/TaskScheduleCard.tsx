import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { RowCard } from '../../components/Card';
import { FormRow, FormRowLayout } from '../../components/FormRow';
import { ValueChip } from '../../components/ValueChip';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { getTaskStart } from '../../domain/reminders';
import { isOverdue } from '../../domain/tasks/schedule';
import { useFormatters } from '../../i18n/LocaleProvider';
import { skipMissedOccurrences, updateTask } from '../../store/tasks/taskActions';
import { useClockValue } from '../../utils/useNow';
import { PermissionNotice } from '../reminders/PermissionNotice';
import { ReminderRow } from '../reminders/ReminderRow';
import { useTaskPickers } from './pickers/useTaskPickers';

/** A task's due time, reminder and repeat rule. */
export function TaskScheduleCard({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDue, formatRepeatRule } = useFormatters();
  const isTaskOverdue = useClockValue(now => isOverdue(task, now));
  const { pickSchedule, pickRepeat } = useTaskPickers(task, fields =>
    updateTask(store, task.id, fields),
  );
  const start = getTaskStart(task);
  const dueLabel = t(isTaskOverdue ? 'tasks.overdue' : 'tasks.due');
  const changeReminder = (reminderMin: number | null): void =>
    updateTask(store, task.id, { reminderMin });

  return (
    <>
      <RowCard>
        <FormRowLayout
          icon="calendar-blank-outline"
          label={dueLabel}
          value={canEdit ? undefined : formatDue(task)}
          isDestructive={isTaskOverdue}
        >
          {canEdit && <ValueChip label={dueLabel} value={formatDue(task)} onPress={pickSchedule} />}
        </FormRowLayout>
        {start === null ? (
          <FormRow
            icon="bell-outline"
            label={t('reminders.row')}
            value={t('reminders.needsDate')}
            onPress={canEdit ? pickSchedule : undefined}
          />
        ) : (
          <ReminderRow
            start={start}
            reminderMin={task.reminderMin}
            onChange={canEdit ? changeReminder : undefined}
          />
        )}
        {task.parentTaskId === null && (
          <FormRow
            icon="repeat"
            label={t('tasks.repeat')}
            value={task.repeatRule ? formatRepeatRule(task.repeatRule) : t('tasks.never')}
            onPress={canEdit ? pickRepeat : undefined}
          />
        )}
        {canEdit && isTaskOverdue && task.repeatRule !== null && (
          <FormRow
            icon="skip-next-outline"
            label={t('tasks.skipMissed')}
            trailingIcon={null}
            onPress={() => skipMissedOccurrences(store, task)}
          />
        )}
      </RowCard>
      {start !== null && task.reminderMin !== null && <PermissionNotice />}
    </>
  );
}
