import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Interval,
  type TimeRange,
  toInterval,
} from '../../../server/src/domain/day-intervals';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import type { TimelineBlock } from '../../components/timeline/TimelineBlock';
import { useSelector } from '../../context/WorkspaceProvider';
import { removeBreak } from '../../domain/planning/planEdits';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectBookedEventIds, selectDayEvents } from '../../store/events/eventSelectors';
import { selectProjects } from '../../store/projects/projectSelectors';
import { buildCalendarDay } from '../calendar/buildCalendarDay';
import { useOpenTarget } from '../reminders/useOpenTarget';
import { type EditablePlan, useBlockEditor } from './useBlockEditor';
import { type PlannedTask, usePlannedTasks } from './usePlannedTasks';

type TimelineEntry = Omit<ComponentProps<typeof TimelineBlock>, 'position'> &
  Interval & { key: string };

/** The timed events of `date`, keyed by event id. A free one is muted, because blocks may overlap it. */
export function useEventEntries(date: string): TimelineEntry[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openTarget = useOpenTarget();
  const events = useSelector(state => selectDayEvents(state, date));
  const bookedEventIds = useSelector(selectBookedEventIds);
  const records = { events, tasks: [], reminders: [], holidays: [] };
  const { timedEntries } = buildCalendarDay(date, records, { t, formatters, bookedEventIds });
  return timedEntries.map(({ target, ...calendarEntry }): TimelineEntry => {
    const entry = { ...calendarEntry, onPress: () => openTarget(target) };
    const isBusy = events.some(event => event.id === target.id && event.isBusy);
    return isBusy
      ? entry
      : { ...entry, hue: 'gray', subtitle: `${t('dailyPlan.freeEvent')} · ${entry.subtitle}` };
  });
}

/** The task blocks and the breaks of a plan. */
export function usePlanEntries({ plan, onEdit }: EditablePlan): TimelineEntry[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openSheet = useOpenSheet();
  const { editBlock } = useBlockEditor({ plan, onEdit });
  const projects = useSelector(selectProjects);
  const formatRange = ({ start, end }: TimeRange): string =>
    `${formatTime(start)} – ${formatTime(end)}`;

  const taskEntries = usePlannedTasks(plan).map((plannedTask): TimelineEntry => {
    const { block, task, conflict } = plannedTask;
    const title = task.title || t('common.untitled');
    const subtitle = [
      formatRange(block),
      task.status === 'done' && t('tasks.statuses.done'),
      conflict && t('dailyPlan.overlaps', { title: conflict.title || t('common.untitled') }),
      projects.find(project => project.id === task.projectId)?.title,
    ]
      .filter(Boolean)
      .join(' · ');
    return {
      ...toInterval(block),
      ...getAppearance(plannedTask),
      key: task.id,
      title,
      subtitle,
      onPress: () => editBlock(task, block),
    };
  });

  const breakEntries = plan.constraints.breaks.map((range): TimelineEntry => {
    const removeAction = {
      icon: 'close',
      label: t('dailyPlan.remove'),
      onPress: () => onEdit(current => removeBreak(current, range)),
    } as const;
    return {
      ...toInterval(range),
      key: `break:${range.start}:${range.end}`,
      title: t('dailyPlan.keptFree'),
      subtitle: formatRange(range),
      hue: 'gray',
      icon: 'coffee-outline',
      onPress: () =>
        openSheet(<MenuSheet title={t('dailyPlan.keptFree')} actions={[removeAction]} />),
    };
  });

  return [...taskEntries, ...breakEntries];
}

function getAppearance({ task, conflict }: PlannedTask): Pick<TimelineEntry, 'hue' | 'icon'> {
  if (task.status === 'done') {
    return { hue: 'gray', icon: 'check-circle' };
  }
  return conflict ? { hue: 'red', icon: 'alert-circle-outline' } : { hue: 'amber' };
}
