import type { KnowledgeBase, KnowledgeItem } from '../../api/types';
import { compareStrings, groupByKey } from '../../domain/collections';
import { memoizeLatest } from '../memoizeLatest';
import { selectNote } from '../notes/noteSelectors';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

function listNewestFirst<Entity extends Pick<KnowledgeBase, 'createdAt' | 'deletedAt'>>(
  table: ReadonlyMap<string, Entity>,
): Entity[] {
  return [...table.values()]
    .filter(record => record.deletedAt === null)
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt));
}

const listBases = memoizeLatest((bases: Tables['knowledgeBase']) => listNewestFirst(bases));

const groupItemsByBaseId = memoizeLatest((items: Tables['knowledgeItem']) =>
  groupByKey(listNewestFirst(items), item => item.baseId),
);

/** Lists each link under both of its items. */
const groupLinksByItemId = memoizeLatest((links: Tables['itemLink']) =>
  groupByKey(
    listNewestFirst(links).flatMap(({ fromItemId, toItemId }) => [
      { itemId: fromItemId, linkedItemId: toItemId },
      { itemId: toItemId, linkedItemId: fromItemId },
    ]),
    link => link.itemId,
  ),
);

function hasDeletedNote(state: WorkspaceState, item: KnowledgeItem): boolean {
  return item.noteId !== null && !selectNote(state, item.noteId);
}

/** Newest first. */
export function selectBases(state: WorkspaceState): KnowledgeBase[] {
  return listBases(state.records.knowledgeBase);
}

export function selectBase(state: WorkspaceState, baseId: string): KnowledgeBase | undefined {
  const base = state.records.knowledgeBase.get(baseId);
  return base?.deletedAt === null ? base : undefined;
}

/** Undefined while the item, its base or its note is deleted. */
export function selectItem(state: WorkspaceState, itemId: string): KnowledgeItem | undefined {
  const item = state.records.knowledgeItem.get(itemId);
  const isLive =
    item?.deletedAt === null && selectBase(state, item.baseId) && !hasDeletedNote(state, item);
  return isLive ? item : undefined;
}

/** Newest first. */
export function selectBaseItems(state: WorkspaceState, baseId: string): KnowledgeItem[] {
  const items = groupItemsByBaseId(state.records.knowledgeItem).get(baseId) ?? [];
  return selectBase(state, baseId) ? items.filter(item => !hasDeletedNote(state, item)) : [];
}

/** Counts the items that await indexing. An undefined `baseId` means every base. */
export function selectPendingItemCount(state: WorkspaceState, baseId: string | undefined): number {
  return selectBases(state)
    .filter(base => baseId === undefined || base.id === baseId)
    .flatMap(base => selectBaseItems(state, base.id))
    .filter(item => item.indexStatus === 'pending').length;
}

export function selectLinkedItems(state: WorkspaceState, itemId: string): KnowledgeItem[] {
  const links = groupLinksByItemId(state.records.itemLink).get(itemId) ?? [];
  return links.flatMap(link => selectItem(state, link.linkedItemId) ?? []);
}

/** A note item shows its note's title, and a link its address until the server has read the page. */
export function selectItemTitle(state: WorkspaceState, item: KnowledgeItem): string {
  return selectNote(state, item.noteId)?.title || item.title || item.url || '';
}
