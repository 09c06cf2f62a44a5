import { useMemo } from 'react';
import { useSelector } from '../../context/WorkspaceProvider';
import { rankTasks, type Suggestion } from '../../domain/planning/nextSteps';
import { getProjectProgress } from '../../domain/projects/progress';
import { selectWritableProjects } from '../../store/projects/projectSelectors';
import { selectOpenTasks, selectProjectTasks } from '../../store/tasks/taskSelectors';
import { useNow } from '../../utils/useNow';

/** The open tasks that the user can work on, best first. */
export function useRankedTasks(): Suggestion[] {
  const now = useNow();
  const openTasks = useSelector(selectOpenTasks);
  const projects = useSelector(selectWritableProjects);
  const taskLists = useSelector(state => projects.map(({ id }) => selectProjectTasks(state, id)));

  return useMemo(() => {
    const stalledDayCounts = new Map(
      projects.map(({ id }, index) => [
        id,
        getProjectProgress(taskLists[index] ?? [], now).stalledDayCount,
      ]),
    );
    const writableProjectIds = new Set(projects.map(({ id }) => id));
    const editableTasks = openTasks.filter(
      task => task.projectId === null || writableProjectIds.has(task.projectId),
    );
    return rankTasks(editableTasks, stalledDayCounts, now);
  }, [openTasks, projects, taskLists, now]);
}
