import { isDraftKey } from './localKeys';
import { selectPendingUploads } from './media/mediaSelectors';
import { selectQueuedChangeCount } from './queuedChanges';
import { selectActiveRecordingId } from './recordings/recordingSelectors';
import type { WorkspaceState } from './workspaceStore';

/** Counts of what the server does not have, and signing out would remove. */
export type UnsavedWork = Record<'recording' | 'changes' | 'files' | 'drafts', number>;

export function selectUnsavedWork(state: WorkspaceState): UnsavedWork {
  return {
    recording: selectActiveRecordingId(state) === null ? 0 : 1,
    changes: selectQueuedChangeCount(state) + state.rejectedChanges.length,
    files: selectPendingUploads(state).length,
    drafts: selectDrafts(state).length,
  };
}

/** The drafts that are plain text. */
export function selectDraftTexts(state: WorkspaceState): string[] {
  return selectDrafts(state).filter(draft => typeof draft === 'string');
}

function selectDrafts(state: WorkspaceState): unknown[] {
  return [...state.localValues]
    .filter(([key]) => isDraftKey(key))
    .map(([, draft]) => draft)
    .filter(draft => typeof draft !== 'string' || draft.trim() !== '');
}
