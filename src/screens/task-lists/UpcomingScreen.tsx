import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { addDaysToDate } from '../../domain/dates';
import { getUpcomingTasks } from '../../domain/tasks/todaySections';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectOpenTasks } from '../../store/tasks/taskSelectors';
import { useToday } from '../../utils/useNow';
import { useOpenCapture } from '../capture/useOpenCapture';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { buildDaySections } from './buildDaySections';

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const openCapture = useOpenCapture();
  const tasks = getUpcomingTasks(useSelector(selectOpenTasks), today);
  const addAction: Action = {
    icon: 'plus',
    label: t('tasks.add'),
    onPress: () => openCapture({ dueDate: addDaysToDate(today, 1) }),
  };
  const emptyItem = buildEmptyItem({
    icon: 'calendar-arrow-right',
    title: t('projects.upcomingEmptyTitle'),
    message: t('projects.upcomingEmptyMessage'),
    actions: [addAction],
  });

  return (
    <Screen title={t('projects.upcoming')} actions={tasks.length > 0 ? [addAction] : []}>
      <SyncedList
        items={
          tasks.length > 0
            ? buildDaySections(tasks, task => task.dueDate ?? today, formatDay)
            : [emptyItem]
        }
      />
    </Screen>
  );
}
