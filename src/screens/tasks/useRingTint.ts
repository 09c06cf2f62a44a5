import type { Task } from '../../api/types';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { getPriorityColor } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

/** The colour of the task's priority or, without one, the colour of agents if one has the task. */
export function useRingTint(task: Task): string {
  const palette = usePalette();
  const hasAgent = useSelector(state => selectHasAgent(state, task));
  return hasAgent && task.priority === 0
    ? palette.hues.violet.accent
    : getPriorityColor(palette, task.priority);
}
