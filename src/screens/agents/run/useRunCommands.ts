import { useTranslation } from 'react-i18next';
import type { ApiRequest } from '../../../api/ApiClient';
import type { Task } from '../../../api/types';
import { useWorkspace } from '../../../context/WorkspaceProvider';
import { useAiAccess } from '../../../hooks/useAiAccess';
import { useSendCommand } from '../../../hooks/useSendCommand';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { buildRunDisclosure } from './buildRunDisclosure';

/** Each command resolves to whether the server accepted it. */
interface RunCommands {
  isSending: boolean;
  sendReply: (reply: string) => Promise<boolean>;
  retryRun: () => Promise<boolean>;
  cancelRun: () => Promise<boolean>;
}

export function useRunCommands(run: AgentRun, task: Task): RunCommands {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const requestAiAccess = useAiAccess();
  const { isSending, sendCommand } = useSendCommand();
  const params = { path: { id: run.id } };

  const sendPaidCommand = async (request: ApiRequest<AgentRun>): Promise<boolean> =>
    (await requestAiAccess(buildRunDisclosure(store.getState(), run.agentId, task, t))) &&
    sendCommand(request);

  return {
    isSending,
    sendReply: reply =>
      sendPaidCommand((client, signal) =>
        client.POST('/agent-runs/{id}/reply', { params, body: { reply }, signal }),
      ),
    retryRun: () =>
      sendPaidCommand((client, signal) =>
        client.POST('/agent-runs/{id}/retry', { params, signal }),
      ),
    cancelRun: () =>
      sendCommand((client, signal) => client.POST('/agent-runs/{id}/cancel', { params, signal })),
  };
}
