import type { Task } from '../../api/types';
import { compareStrings } from '../collections';

const END_OF_DAY = '24:00';

export function compareBySortOrder(left: Task, right: Task): number {
  return left.sortOrder - right.sortOrder || compareStrings(left.id, right.id);
}

/** Earliest first. Within a day, timed tasks come first and the others follow by priority. */
export function compareByDueTime(left: Task, right: Task): number {
  return (
    compareStrings(left.dueDate ?? '', right.dueDate ?? '') ||
    compareStrings(left.dueTime ?? END_OF_DAY, right.dueTime ?? END_OF_DAY) ||
    right.priority - left.priority ||
    compareBySortOrder(left, right)
  );
}

export function compareByLatestCompletion(left: Task, right: Task): number {
  return compareStrings(right.completedAt ?? '', left.completedAt ?? '');
}

type Sortable = Pick<Task, 'id' | 'sortOrder'>;

/** The sortOrder changes that move one item: a single change, unless its new neighbours leave no gap. */
export function getReorderChanges(
  items: Sortable[],
  fromIndex: number,
  toIndex: number,
): Sortable[] {
  const movedItem = items[fromIndex];
  if (!movedItem || fromIndex === toIndex) {
    return [];
  }
  const otherItems = items.filter(item => item !== movedItem);
  const lowerBound = otherItems[toIndex - 1]?.sortOrder ?? (otherItems[0]?.sortOrder ?? 0) - 2;
  const upperBound = otherItems[toIndex]?.sortOrder ?? lowerBound + 2;
  const sortOrder = (lowerBound + upperBound) / 2;
  if (lowerBound < sortOrder && sortOrder < upperBound) {
    return [{ id: movedItem.id, sortOrder }];
  }
  otherItems.splice(toIndex, 0, movedItem);
  return otherItems.map(({ id }, index) => ({ id, sortOrder: index }));
}
