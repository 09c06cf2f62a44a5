import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiRequest } from '../../../api/ApiClient';
import { getErrorCode } from '../../../api/ApiError';
import type { Task } from '../../../api/types';
import { useShowToast } from '../../../components/ToastProvider';
import { useWorkspace } from '../../../context/WorkspaceProvider';
import { useAiAccess } from '../../../hooks/useAiAccess';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { buildRunDisclosure } from './buildRunDisclosure';

/** Each command resolves to whether the server accepted it. */
interface RunCommands {
  isSending: boolean;
  sendReply: (reply: string) => Promise<boolean>;
  retryRun: () => Promise<boolean>;
  cancelRun: () => Promise<boolean>;
}

/** A command outlives its control, which the run's new state unmounts, so failures appear in a toast. */
export function useRunCommands(run: AgentRun, task: Task): RunCommands {
  const { t } = useTranslation();
  const { api, store, syncEngine } = useWorkspace();
  const showToast = useShowToast();
  const requestAiAccess = useAiAccess();
  const [isSending, setIsSending] = useState(false);
  const params = { path: { id: run.id } };

  const sendCommand = async (request: ApiRequest<AgentRun>): Promise<boolean> => {
    setIsSending(true);
    try {
      await syncEngine.flushQueue();
      await api.sendRequest(request);
      return true;
    } catch (error) {
      showToast({ message: t(`errors.${getErrorCode(error)}`) });
      return false;
    } finally {
      setIsSending(false);
    }
  };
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
