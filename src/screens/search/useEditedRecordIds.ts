import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceProvider';
import type { WorkspaceState } from '../../store/workspaceStore';

/**
 * The ids of the records that have had a queued mutation since the component mounted. An id stays
 * after its push, because the server indexes in a later job. The set changes without a render.
 */
export function useEditedRecordIds(): ReadonlySet<string> {
  const { store } = useWorkspace();
  const [editedIds] = useState(() => new Set<string>());
  useEffect(() => {
    const addQueuedIds = ({ pendingMutations }: WorkspaceState): void =>
      pendingMutations.forEach(({ mutation }) => editedIds.add(mutation.entityId));
    addQueuedIds(store.getState());
    return store.subscribe(addQueuedIds);
  }, [store, editedIds]);
  return editedIds;
}
