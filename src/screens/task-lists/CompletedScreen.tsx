import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { compareByLatestCompletion } from '../../domain/tasks/order';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectCompletedTasks } from '../../store/tasks/taskSelectors';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { buildDaySections } from './buildDaySections';

const getCompletionDate = (task: Task): string =>
  toDateString(new Date(task.completedAt ?? task.updatedAt));

export function CompletedScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const tasks = [...useSelector(selectCompletedTasks)].sort(compareByLatestCompletion);
  const emptyItem = buildEmptyItem({
    icon: 'check',
    title: t('projects.completedEmptyTitle'),
    message: t('projects.completedEmptyMessage'),
  });

  return (
    <Screen title={t('projects.completed')}>
      <SyncedList
        items={
          tasks.length > 0 ? buildDaySections(tasks, getCompletionDate, formatDay) : [emptyItem]
        }
      />
    </Screen>
  );
}
