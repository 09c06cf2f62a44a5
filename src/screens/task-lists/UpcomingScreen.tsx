import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { addDaysToDate } from '../../domain/dates';
import { getUpcomingTasks } from '../../domain/tasks/todaySections';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectOpenTasks } from '../../store/tasks/taskSelectors';
import { useToday } from '../../utils/useNow';
import { useCaptureAction } from '../capture/useCaptureAction';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { buildDaySections } from './buildDaySections';

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const captureAction = useCaptureAction({ dueDate: addDaysToDate(today, 1) });
  const tasks = getUpcomingTasks(useSelector(selectOpenTasks), today);
  const emptyItem = buildEmptyItem({
    icon: 'calendar-arrow-right',
    title: t('projects.upcomingEmptyTitle'),
    message: t('projects.upcomingEmptyMessage'),
    actions: [{ ...captureAction, label: t('tasks.add') }],
  });

  return (
    <Screen title={t('projects.upcoming')} floatingAction={captureAction}>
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
