import type { Capture, DraftFields } from '../../domain/capture/drafts';
import { compareStrings } from '../../domain/collections';
import { memoizeLatest } from '../memoizeLatest';
import { selectOwnProjectId, selectWritableProjectId } from '../projects/projectSelectors';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

const listUnsavedCaptures = memoizeLatest((captures: Tables['capture']) =>
  [...captures.values()]
    .filter(
      ({ state, drafts, deletedAt }) =>
        state === 'draft' && drafts.length > 0 && deletedAt === null,
    )
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

/** The captures with drafts to review, newest first. */
export function selectUnsavedCaptures(state: WorkspaceState): Capture[] {
  return listUnsavedCaptures(state.records.capture);
}

export function selectCapture(state: WorkspaceState, captureId: string): Capture | undefined {
  return state.records.capture.get(captureId);
}

/** Null if the draft's project cannot contain a new record of its type. */
export function selectDraftProjectId(
  state: WorkspaceState,
  { type, projectId }: DraftFields,
): string | null {
  return type === 'event'
    ? selectOwnProjectId(state, projectId)
    : selectWritableProjectId(state, projectId);
}
