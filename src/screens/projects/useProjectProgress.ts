import { useMemo } from 'react';
import { useSelector } from '../../context/WorkspaceProvider';
import { getProjectProgress, type ProjectProgress } from '../../domain/projects/progress';
import { selectProjectTasks } from '../../store/tasks/taskSelectors';
import { useNow } from '../../utils/useNow';

export function useProjectProgress(projectId: string): ProjectProgress {
  const now = useNow();
  const tasks = useSelector(state => selectProjectTasks(state, projectId));
  return useMemo(() => getProjectProgress(tasks, now), [tasks, now]);
}
