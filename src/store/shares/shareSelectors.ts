import type { Share } from '../../api/types';
import { compareStrings, groupByKey } from '../../domain/collections';
import { selectUser } from '../account';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

const groupSharesByItem = memoizeLatest((shares: Tables['share']) =>
  groupByKey(
    [...shares.values()].sort((left, right) => compareStrings(left.createdAt, right.createdAt)),
    share => share.itemId,
  ),
);

/** The shares of a project or note, oldest first. */
export function selectShares(state: WorkspaceState, itemId: string | null | undefined): Share[] {
  return groupSharesByItem(state.records.share).get(itemId ?? '') ?? [];
}

/** Matches by address, because `userId` is null until the share is accepted. */
export function selectOwnShare(
  state: WorkspaceState,
  itemId: string | null | undefined,
): Share | undefined {
  return selectShares(state, itemId).find(share => share.email === selectUser(state).email);
}
