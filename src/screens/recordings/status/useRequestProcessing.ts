import type { LimitName } from '../../../../server/src/domain/tiers';
import { useWorkspace } from '../../../context/WorkspaceProvider';
import { useAiAccess } from '../../../hooks/useAiAccess';
import { type AsyncAction, useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSendAiRequest } from '../../../hooks/useSendAiRequest';
import { useAudioDisclosure } from '../useAudioDisclosure';

/** Starts the missing steps of a recording, after checking consent and the quota `limitName`. */
export function useRequestProcessing(id: string, limitName: LimitName): AsyncAction<[]> {
  const { syncEngine } = useWorkspace();
  const requestAiAccess = useAiAccess();
  const disclosure = useAudioDisclosure();
  const sendAiRequest = useSendAiRequest();

  const request = useAsyncAction(async abortSignal => {
    await sendAiRequest(
      (client, signal) =>
        client.POST('/recordings/{id}/transcribe', {
          params: { path: { id }, query: { scope: 'uploaded' } },
          signal,
        }),
      abortSignal,
    );
    await syncEngine.syncNow();
  });
  const runIfAllowed = async (): Promise<void> => {
    if (await requestAiAccess(disclosure, limitName)) {
      await request.run();
    }
  };
  return { ...request, run: runIfAllowed };
}
