import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectDailyPlan } from '../../store/dailyPlans';
import { selectDayEvents } from '../../store/events/eventSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { useToday } from '../../utils/useNow';
import { useAgentPromptItems } from '../agents/useAgentPromptItems';
import { useCaptureDraftItems } from '../capture/useCaptureDraftItems';
import { NextStepsCard } from '../next-steps/NextStepsCard';
import { useRankedTasks } from '../next-steps/useRankedTasks';
import { SyncedList } from '../sync/SyncedList';
import { useEmptyItem } from './useEmptyItem';
import { useScheduleItems } from './useScheduleItems';
import { useTaskSections } from './useTaskSections';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { settingsAction, searchAction } = useTabHeaderActions();
  const today = useToday();
  const rankedTasks = useRankedTasks();
  const hasRankedTasks = rankedTasks.length > 0;
  const draftItems = useCaptureDraftItems();
  const agentItems = useAgentPromptItems();
  const { overdueItems, dueItems, doneItems } = useTaskSections();
  const scheduleItems = useScheduleItems(today, hasRankedTasks);
  const emptyItem = useEmptyItem(today, {
    hasDoneTasks: doneItems.length > 0,
    isCompact: hasRankedTasks || draftItems.length > 0,
  });
  const hasSchedule = useSelector(
    state =>
      selectDayEvents(state, today).length > 0 ||
      selectDailyPlan(state, today).blocks.some(block => selectTask(state, block.taskId)),
  );
  const isDayEmpty =
    !hasSchedule && overdueItems.length + dueItems.length + agentItems.length === 0;

  const items = [
    ...draftItems,
    ...(hasRankedTasks
      ? [buildInsetItem('next-steps', <NextStepsCard rankedTasks={rankedTasks} />)]
      : []),
    ...overdueItems,
    ...scheduleItems,
    ...dueItems,
    ...agentItems,
    ...(isDayEmpty ? [emptyItem] : []),
    ...doneItems,
  ];
  return (
    <Screen
      title={t('today.title')}
      subtitle={formatLongDate(today)}
      leading={settingsAction}
      actions={[searchAction]}
    >
      <SyncedList items={items} />
    </Screen>
  );
}
