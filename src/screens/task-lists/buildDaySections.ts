import type { Task } from '../../api/types';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import { groupByKey } from '../../domain/collections';
import { buildTaskItems } from '../tasks/TaskListRow';

/** One section per date, in the order of `tasks`. */
export function buildDaySections(
  tasks: Task[],
  getDate: (task: Task) => string,
  formatDay: (date: string) => string,
): ListItem[] {
  return [...groupByKey(tasks, getDate)].flatMap(([date, dayTasks]) =>
    buildSection(
      date,
      { title: formatDay(date), count: dayTasks.length },
      buildTaskItems(dayTasks, { listDate: date }),
    ),
  );
}
