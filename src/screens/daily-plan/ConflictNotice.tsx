import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDurationMin, parseMinuteOfDay } from '../../../server/src/domain/day-intervals';
import { Notice } from '../../components/Notice';
import { getMinuteOfDay } from '../../domain/dates';
import {
  buildBlock,
  findFreeStartMinute,
  type Plan,
  type PlanBlock,
  removeBlock,
  setBlock,
} from '../../domain/planning/planEdits';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useClockValue } from '../../utils/useNow';
import { useBusyIntervals } from './useBusyIntervals';
import { usePlannedTasks } from './usePlannedTasks';

interface ConflictNoticeProps {
  plan: Plan;
  block: PlanBlock;
  onMove: (movedBlock: PlanBlock) => void;
}

/** Names what `block` would overlap in `plan` and offers the next free time. Renders nothing without an overlap. */
export function ConflictNotice({ plan, block, onMove }: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const currentMinute = useClockValue(getMinuteOfDay);
  const busyIntervals = useBusyIntervals(plan.date);
  const plannedTasks = usePlannedTasks(setBlock(plan, block));
  const conflict = plannedTasks.find(plannedTask => plannedTask.block === block)?.conflict;
  if (!conflict) {
    return null;
  }
  const durationMin = getDurationMin(block);
  const startMinute = findFreeStartMinute(
    removeBlock(plan, block.taskId),
    busyIntervals,
    Math.max(parseMinuteOfDay(block.start), currentMinute),
    durationMin,
  );
  const message = t('dailyPlan.overlaps', { title: conflict.title || t('common.untitled') });
  if (startMinute === undefined) {
    return <Notice message={message} />;
  }
  const movedBlock = buildBlock(block.taskId, startMinute, durationMin);
  const moveAction = {
    label: t('dailyPlan.moveTo', { time: formatTime(movedBlock.start) }),
    onPress: () => onMove(movedBlock),
  };
  return <Notice message={message} action={moveAction} />;
}
