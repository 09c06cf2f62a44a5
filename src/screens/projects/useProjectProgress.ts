import { useSelector } from '../../context/WorkspaceProvider';
import type { ProjectProgress } from '../../domain/projects/progress';
import { selectProjectProgress } from '../../store/tasks/taskSelectors';
import { useNow } from '../../utils/useNow';

export function useProjectProgress(projectId: string): ProjectProgress {
  const now = useNow();
  return useSelector(state => selectProjectProgress(state, projectId, now));
}
