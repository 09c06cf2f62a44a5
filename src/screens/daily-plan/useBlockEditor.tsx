import { useTranslation } from 'react-i18next';
import { parseMinuteOfDay } from '../../../server/src/domain/day-intervals';
import { DEFAULT_ESTIMATE_MIN, MAX_PLAN_TASK_COUNT } from '../../../server/src/domain/planning';
import type { Task } from '../../api/types';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector } from '../../context/WorkspaceProvider';
import { getMinuteOfDay } from '../../domain/dates';
import {
  buildBlock,
  findFreeStartMinute,
  type Plan,
  type PlanBlock,
  type PlanEdit,
} from '../../domain/planning/planEdits';
import { selectUser } from '../../store/account';
import { BlockSheet } from './BlockSheet';
import { UnplannedTasksSheet } from './UnplannedTasksSheet';
import { useBusyIntervals } from './useBusyIntervals';

/** A saved plan or a proposal, with the way to change it. */
export interface EditablePlan {
  plan: Plan;
  onEdit: (edit: PlanEdit) => void;
}

interface BlockEditor {
  editBlock: (task: Task, block: PlanBlock) => void;
  /** Without `startMinute`, the block is offered at the first free time. */
  addBlock: (task: Task, startMinute?: number | null) => void;
  /** Asks for a task, then adds its block. */
  pickTask: (startMinute?: number | null) => void;
}

/** Opens the sheets that edit a plan manually. */
export function useBlockEditor({ plan, onEdit }: EditablePlan): BlockEditor {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const busyIntervals = useBusyIntervals(plan.date);
  const workdayStart = useSelector(state => selectUser(state).workdayStart);

  const editBlock: BlockEditor['editBlock'] = (task, block) =>
    openSheet(<BlockSheet plan={plan} task={task} initialBlock={block} onEdit={onEdit} />);

  const addBlock: BlockEditor['addBlock'] = (task, startMinute) => {
    const durationMin = task.estimateMin ?? DEFAULT_ESTIMATE_MIN;
    const earliestMinute = Math.max(getMinuteOfDay(new Date()), parseMinuteOfDay(workdayStart));
    const start =
      startMinute ??
      findFreeStartMinute(plan, busyIntervals, earliestMinute, durationMin) ??
      earliestMinute;
    editBlock(task, buildBlock(task.id, start, durationMin));
  };

  const pickTask: BlockEditor['pickTask'] = startMinute => {
    if (plan.blocks.length >= MAX_PLAN_TASK_COUNT) {
      showToast({ message: t('dailyPlan.full', { limit: MAX_PLAN_TASK_COUNT }) });
    } else {
      openSheet(<UnplannedTasksSheet plan={plan} onSelect={task => addBlock(task, startMinute)} />);
    }
  };

  return { editBlock, addBlock, pickTask };
}
