import { AI_REQUEST_TIMEOUT_MS } from '../../server/src/domain/limits';
import type { ApiRequest } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { useWorkspace } from '../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../navigation/routes';

/** Returns a function that sends an AI request once the server has the user's latest edits and consent. */
export function useSendAiRequest(): <Data>(
  request: ApiRequest<Data>,
  signal: AbortSignal,
) => Promise<Data> {
  const { api, syncEngine } = useWorkspace();
  const navigation = useWorkspaceNavigation();

  return async (request, signal) => {
    await syncEngine.flushQueue(signal);
    try {
      return await api.sendRequest(request, { signal, timeoutMs: AI_REQUEST_TIMEOUT_MS });
    } catch (error) {
      // Another device can use the last request before this one has synced its usage.
      if (error instanceof ApiError && error.code === 'tier_limit_reached') {
        navigation.navigate('Plans', { reachedLimit: error.problem?.limit });
      }
      throw error;
    }
  };
}
