import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectOrderedOpenTasks } from '../../store/tasks/taskSelectors';
import { useCaptureAction } from '../capture/useCaptureAction';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { AddTaskRow } from '../tasks/AddTaskRow';
import { buildTaskItems } from '../tasks/TaskListRow';
import { useReorderActions } from './useReorderActions';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const tasks = useSelector(state => selectOrderedOpenTasks(state, null));
  const reorderActions = useReorderActions({ projectId: null });
  const captureAction = useCaptureAction({});
  const items = [
    ...buildTaskItems(tasks, { isProjectList: true }),
    { key: 'add-task', element: <AddTaskRow projectId={null} /> },
  ];
  const emptyItem = buildEmptyItem({
    icon: 'inbox-outline',
    title: t('projects.inboxEmptyTitle'),
    message: t('projects.inboxEmptyMessage'),
  });

  return (
    <Screen title={t('projects.inbox')} actions={reorderActions} floatingAction={captureAction}>
      <SyncedList items={tasks.length > 0 ? items : [...items, emptyItem]} />
    </Screen>
  );
}
