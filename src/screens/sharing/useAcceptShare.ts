import { useEffect, useEffectEvent } from 'react';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectOwnShare } from '../../store/shares/shareSelectors';

/**
 * Accepts the user's invitation to `itemId`, which shows their name to the other members. Access does
 * not depend on it, so a failure is not shown; it is retried on reconnect and on the next mount.
 */
export function useAcceptShare(itemId: string): void {
  const { api } = useWorkspace();
  const pendingShareId = useSelector(state => {
    const share = selectOwnShare(state, itemId);
    return share?.userId === null && state.connection === 'online' ? share.id : undefined;
  });
  const acceptance = useAsyncAction((_signal, id: string) =>
    api.sendRequest((client, signal) =>
      client.POST('/shares/{id}/accept', { params: { path: { id } }, signal }),
    ),
  );
  const acceptShare = useEffectEvent(acceptance.run);

  useEffect(() => {
    if (pendingShareId) {
      acceptShare(pendingShareId);
    }
  }, [pendingShareId]);
}
