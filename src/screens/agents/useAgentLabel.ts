import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectAgent } from '../../store/agents/agentSelectors';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';

/** The name of the task's agent, a generic one for another member's agent, or null without an agent. */
export function useAgentLabel(task: Task): string | null {
  const { t } = useTranslation();
  return useSelector(state =>
    selectHasAgent(state, task)
      ? selectAgent(state, task.assigneeAgentId)?.name || t('agents.agent')
      : null,
  );
}
