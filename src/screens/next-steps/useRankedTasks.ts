import { useMemo } from 'react';
import { useSelector } from '../../context/WorkspaceProvider';
import { rankTasks, type Suggestion } from '../../domain/planning/nextSteps';
import { selectWritableProjects } from '../../store/projects/projectSelectors';
import { selectOpenTasks, selectProjectProgress } from '../../store/tasks/taskSelectors';
import { useNow } from '../../utils/useNow';

/** The open tasks that the user can work on, best first. */
export function useRankedTasks(): Suggestion[] {
  const now = useNow();
  const openTasks = useSelector(selectOpenTasks);
  const projects = useSelector(selectWritableProjects);
  const deletedAgentIds = useSelector(state =>
    [...state.records.agent.values()].filter(agent => agent.deletedAt).map(agent => agent.id),
  );
  const stalledDayCounts = useSelector(state =>
    projects.map(({ id }) => selectProjectProgress(state, id, now).stalledDayCount),
  );

  return useMemo(() => {
    const stalledDayCountsById = new Map(
      projects.map(({ id }, index) => [id, stalledDayCounts[index] ?? null]),
    );
    const writableProjectIds = new Set(projects.map(({ id }) => id));
    const editableTasks = openTasks.filter(
      task => task.projectId === null || writableProjectIds.has(task.projectId),
    );
    return rankTasks(editableTasks, stalledDayCountsById, now, deletedAgentIds);
  }, [openTasks, projects, stalledDayCounts, now, deletedAgentIds]);
}
