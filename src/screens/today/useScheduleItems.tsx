import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { buildInsetItem, buildSection, type ListItem } from '../../components/screen/ScreenList';
import type { TextButtonProps } from '../../components/TextButton';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { PlanEdit } from '../../domain/planning/planEdits';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { editDailyPlan, selectDailyPlan } from '../../store/dailyPlans';
import { selectDayEvents } from '../../store/events/eventSelectors';
import { InstructionField } from '../daily-plan/InstructionField';
import { PlanTimeline } from '../daily-plan/PlanTimeline';
import { usePlanAccess } from '../daily-plan/usePlanAccess';
import { usePlannedTasks } from '../daily-plan/usePlannedTasks';
import { usePlanTitle } from '../daily-plan/usePlanTitle';
import { PlanControls } from './PlanControls';
import { ScheduleRow } from './ScheduleRow';

/** The day's events as rows or, once the day has a plan, as a timeline with its blocks. */
export function useScheduleItems(today: string, hasTasksToPlan: boolean): ListItem[] {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const requestAccess = usePlanAccess();
  const canUseAi = useSelector(selectIsAiAvailable) && hasTasksToPlan;
  const events = useSelector(state => selectDayEvents(state, today));
  const plan = useSelector(state => selectDailyPlan(state, today));
  const plannedTasks = usePlannedTasks(plan);
  const planTitle = usePlanTitle(plan);
  const hasBlocks = plannedTasks.length > 0;

  const editPlan = (edit: PlanEdit): void => editDailyPlan(store, today, edit);
  const openReview = async (instruction?: string): Promise<void> => {
    if (await requestAccess()) {
      navigation.navigate('DailyPlanReview', { instruction });
    }
  };
  const buildAction: TextButtonProps = {
    icon: 'creation-outline',
    label: t(hasBlocks ? 'dailyPlan.rebuild' : 'dailyPlan.build'),
    onPress: openReview,
  };
  const header = {
    title: hasBlocks ? planTitle : t('today.schedule'),
    action: canUseAi ? buildAction : undefined,
  };
  const controlsItem = {
    key: 'plan-controls',
    element: <PlanControls plan={plan} onEdit={editPlan} hasBlocks={hasBlocks} />,
  };

  if (!hasBlocks) {
    const eventItems = events.map(event => ({
      key: event.id,
      element: <ScheduleRow event={event} date={today} />,
    }));
    return buildSection(
      'schedule',
      header,
      hasTasksToPlan ? [...eventItems, controlsItem] : eventItems,
    );
  }

  const items: ListItem[] = [
    { key: 'plan-timeline', element: <PlanTimeline plan={plan} onEdit={editPlan} /> },
  ];
  const conflictCount = plannedTasks.filter(({ conflict }) => conflict).length;
  if (conflictCount > 0) {
    const message = t('dailyPlan.conflicts', { count: conflictCount });
    items.unshift(buildInsetItem('plan-conflicts', <Notice message={message} />));
  }
  if (canUseAi) {
    items.push(buildInsetItem('plan-instruction', <InstructionField onSubmit={openReview} />));
  }
  return buildSection('schedule', header, [...items, controlsItem]);
}
