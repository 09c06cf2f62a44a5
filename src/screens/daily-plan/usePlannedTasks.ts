import { hasOverlap, toInterval } from '../../../server/src/domain/day-intervals';
import type { Task } from '../../api/types';
import { useSelector } from '../../context/WorkspaceProvider';
import type { BusyInterval } from '../../domain/planning/busyTime';
import type { Plan, PlanBlock } from '../../domain/planning/planEdits';
import { selectTask } from '../../store/tasks/taskSelectors';
import { useBusyIntervals } from './useBusyIntervals';

export interface PlannedTask {
  block: PlanBlock;
  task: Task;
  /** A busy event or another open task's block that overlaps this one. A completed task has none. */
  conflict?: BusyInterval;
}

/** The blocks of `plan` whose task still exists. */
export function usePlannedTasks({ date, blocks }: Plan): PlannedTask[] {
  const busyIntervals = useBusyIntervals(date);
  const tasks = useSelector(state => blocks.map(block => selectTask(state, block.taskId)));
  const plannedTasks = blocks.flatMap((block, index) => {
    const task = tasks[index];
    return task ? [{ block, task }] : [];
  });

  return plannedTasks.map(({ block, task }) => {
    if (task.status === 'done') {
      return { block, task };
    }
    const otherIntervals = plannedTasks
      .filter(other => other.task !== task && other.task.status !== 'done')
      .map(other => ({ ...toInterval(other.block), title: other.task.title }));
    const conflict = [...busyIntervals, ...otherIntervals].find(other =>
      hasOverlap(other, toInterval(block)),
    );
    return { block, task, conflict };
  });
}
