import { useTranslation } from 'react-i18next';
import { getDurationMin } from '../../../server/src/domain/day-intervals';
import type { Plan } from '../../domain/planning/planEdits';
import { useFormatters } from '../../i18n/LocaleProvider';
import { usePlannedTasks } from './usePlannedTasks';

/** "Plan · 4 h 15 min · until 16:00". */
export function usePlanTitle(plan: Plan): string {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { dayStart, dayEnd } = plan.constraints;
  const totalMin = usePlannedTasks(plan).reduce((sum, { block }) => sum + getDurationMin(block), 0);
  return [
    t('dailyPlan.title'),
    formatDuration(totalMin),
    dayStart && t('dailyPlan.from', { time: formatTime(dayStart) }),
    dayEnd && t('dailyPlan.until', { time: formatTime(dayEnd) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
