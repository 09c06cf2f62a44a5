import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { FormRow } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { updateTask } from '../../store/tasks/taskActions';
import { useTaskCompletion } from './useTaskCompletion';

const STATUSES = [
  { value: 'todo', icon: 'circle-outline' },
  { value: 'in_progress', icon: 'record-circle-outline' },
  { value: 'done', icon: 'check-circle-outline' },
] as const;

export function TaskStatusRow({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const { toggleTask } = useTaskCompletion(task);

  const changeStatus = (status: Task['status']): void => {
    if (status !== 'done') {
      updateTask(store, task.id, { status });
    } else if (task.status !== 'done') {
      toggleTask();
    }
  };
  const options = STATUSES.map(option => ({
    ...option,
    label: t(`tasks.statuses.${option.value}`),
  }));
  const pickStatus = (): Promise<void> =>
    openSheet(
      <OptionSheet
        title={t('tasks.status')}
        options={options}
        value={task.status}
        onSelect={changeStatus}
      />,
    );

  return (
    <FormRow
      icon="progress-check"
      label={t('tasks.status')}
      value={t(`tasks.statuses.${task.status}`)}
      onPress={canEdit ? pickStatus : undefined}
    />
  );
}
