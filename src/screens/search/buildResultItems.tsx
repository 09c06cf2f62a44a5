import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { buildInsetItem, buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import type { SearchResult } from '../../store/search/searchSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { TaskListRow } from '../tasks/TaskListRow';
import { ResultExcerpt } from './ResultExcerpt';
import { SearchResultCard } from './SearchResultCard';

const MAX_CARDS_ABOVE_TASKS = 3;
const MAX_TASKS_AMONG_CARDS = 4;

const isTaskResult = (result: SearchResult): boolean => result.entityType === 'task';

/** Tasks are rows and everything else is a card. In a mix, the tasks form one section near the best task's rank. */
export function buildResultItems(
  results: SearchResult[],
  t: TFunction,
  showAllTasks: () => void,
): ListItem[] {
  const taskItems = results
    .filter(isTaskResult)
    .map(result => ({ key: result.entityId, element: <TaskResultRow result={result} /> }));
  const cardItems = results
    .filter(result => !isTaskResult(result))
    .map(result =>
      buildInsetItem(
        [result.entityId, result.page, result.startSec].join(),
        <SearchResultCard result={result} />,
      ),
    );
  if (taskItems.length === 0 || cardItems.length === 0) {
    return [...cardItems, ...taskItems];
  }
  const taskSectionIndex = Math.min(results.findIndex(isTaskResult), MAX_CARDS_ABOVE_TASKS);
  const action =
    taskItems.length > MAX_TASKS_AMONG_CARDS
      ? { label: t('search.showAll'), onPress: showAllTasks }
      : undefined;
  return [
    ...cardItems.slice(0, taskSectionIndex),
    ...buildSection(
      'tasks',
      { title: t('search.filters.task'), action },
      taskItems.slice(0, MAX_TASKS_AMONG_CARDS),
    ),
    ...buildSection(
      'other',
      { title: t('search.otherResults') },
      cardItems.slice(taskSectionIndex),
    ),
  ];
}

function TaskResultRow({ result }: { result: SearchResult }): ReactNode {
  const task = useSelector(state => selectTask(state, result.entityId));
  return (
    task && (
      <TaskListRow
        task={task}
        // The offsets are void once the task is renamed.
        titleHighlights={task.title === result.title ? result.titleHighlights : undefined}
        excerpt={<ResultExcerpt result={result} variant="subtitle" />}
      />
    )
  );
}
