import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { getTodaySections } from '../../domain/tasks/todaySections';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectCompletedTasks, selectOpenTasks } from '../../store/tasks/taskSelectors';
import { useNow } from '../../utils/useNow';
import { useOpenCapture } from '../capture/useOpenCapture';
import { useProjectPlanAction } from '../project-plan/useProjectPlanAction';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { buildTaskItems } from '../tasks/TaskListRow';
import { useRescheduleTasks } from '../tasks/useRescheduleTasks';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { settingsAction, searchAction } = useTabHeaderActions();
  const rescheduleTasks = useRescheduleTasks();
  const now = useNow();
  const today = toDateString(now);
  const openTasks = useSelector(selectOpenTasks);
  const completedTasks = useSelector(selectCompletedTasks);
  const { overdueTasks, dueTasks, doneTasks } = useMemo(
    () => getTodaySections(openTasks, completedTasks, now),
    [openTasks, completedTasks, now],
  );
  const emptyItem = useEmptyItem(today, doneTasks.length > 0);

  const items = [
    ...buildSection(
      'overdue',
      {
        title: t('today.overdue'),
        count: overdueTasks.length,
        isDanger: true,
        action: { label: t('tasks.reschedule'), onPress: () => rescheduleTasks(overdueTasks) },
      },
      buildTaskItems(overdueTasks),
    ),
    ...buildSection(
      'due',
      { title: t('today.due'), count: dueTasks.length },
      buildTaskItems(dueTasks, { listDate: today }),
    ),
  ];
  const doneItems = buildSection(
    'done',
    { title: t('today.done'), count: doneTasks.length },
    buildTaskItems(doneTasks),
  );

  return (
    <Screen
      title={t('today.title')}
      subtitle={formatLongDate(today)}
      leading={settingsAction}
      actions={[searchAction]}
    >
      <SyncedList items={[...(items.length > 0 ? items : [emptyItem]), ...doneItems]} />
    </Screen>
  );
}

function useEmptyItem(today: string, hasDoneTasks: boolean): ListItem {
  const { t } = useTranslation();
  const openCapture = useOpenCapture();
  const planAction = useProjectPlanAction();
  const addAction = {
    icon: 'plus',
    label: t('tasks.add'),
    onPress: () => openCapture({ dueDate: today }),
  } as const;
  return buildEmptyItem(
    hasDoneTasks
      ? {
          icon: 'check-all',
          title: t('today.allDoneTitle'),
          message: t('today.allDoneMessage'),
          isCompact: true,
        }
      : {
          icon: 'white-balance-sunny',
          title: t('today.emptyTitle'),
          message: t('today.emptyMessage'),
          actions: planAction ? [addAction, planAction] : [addAction],
        },
  );
}
