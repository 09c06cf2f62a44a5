import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAiAccess, useAiConsent } from '../../hooks/useAiAccess';
import { updateTask } from '../../store/tasks/taskActions';
import { buildRunDisclosure } from './run/buildRunDisclosure';

/** Returns a function that gives a task to an agent or, with null, back to the user. */
export function useAssignTask(): (task: Task, agentId: string | null) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const requestAiAccess = useAiAccess();
  const requestConsent = useAiConsent();

  return async (task, agentId) => {
    if (agentId === task.assigneeAgentId) {
      return;
    }
    const state = store.getState();
    // An offline assignment is queued like any edit, and the server checks the quota when it arrives.
    const requestPermission = state.connection === 'offline' ? requestConsent : requestAiAccess;
    if (
      agentId === null ||
      (await requestPermission(buildRunDisclosure(state, agentId, task, t)))
    ) {
      updateTask(store, task.id, { assigneeAgentId: agentId });
    }
  };
}
