import type { ApiRequest } from '../../api/ApiClient';
import type { Share } from '../../api/types';
import { useWorkspace } from '../../context/WorkspaceProvider';

export type ItemKey = Pick<Share, 'itemType' | 'itemId'>;

interface SharesApi {
  createShare: (invitation: ItemKey & Pick<Share, 'email' | 'role'>) => Promise<void>;
  changeRole: (shareId: string, role: Share['role']) => Promise<void>;
  deleteShare: (shareId: string) => Promise<void>;
}

/** Each request resolves once the store shows its result. */
export function useSharesApi(): SharesApi {
  const { api, syncEngine } = useWorkspace();

  const sendRequest = async (request: ApiRequest<unknown>): Promise<void> => {
    // The item may exist only in the queue, and edits queued before leaving would be rejected after it.
    await syncEngine.flushQueue();
    await api.sendRequest(request);
    await syncEngine.syncNow();
  };
  return {
    createShare: body => sendRequest((client, signal) => client.POST('/shares', { body, signal })),
    changeRole: (id, role) =>
      sendRequest((client, signal) =>
        client.PATCH('/shares/{id}', { params: { path: { id } }, body: { role }, signal }),
      ),
    deleteShare: id =>
      sendRequest((client, signal) =>
        client.DELETE('/shares/{id}', { params: { path: { id } }, signal }),
      ),
  };
}
