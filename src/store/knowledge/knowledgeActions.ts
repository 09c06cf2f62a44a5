import { v4 as createUuid } from 'uuid';
import {
  getItemLinkId,
  getKnowledgeAttachmentId,
  KNOWLEDGE_BASE_DEFAULTS,
  KNOWLEDGE_ITEM_DEFAULTS,
} from '../../../server/src/domain/knowledge';
import type { Note } from '../../api/types';
import { buildCreate, buildUpdate, enqueueChanges, type Fields } from '../mutations';
import type { WorkspaceStore } from '../workspaceStore';
import type { AttachmentTarget } from './attachmentSelectors';

/** Returns the id of the new base. */
export function createBase(store: WorkspaceStore, name: string): string {
  const baseId = createUuid();
  enqueueChanges(store, [
    buildCreate('knowledgeBase', baseId, { ...KNOWLEDGE_BASE_DEFAULTS, name }),
  ]);
  return baseId;
}

export function autosaveBase(
  store: WorkspaceStore,
  baseId: string,
  fields: Fields<'knowledgeBase'>,
): void {
  enqueueChanges(store, [buildUpdate('knowledgeBase', baseId, fields, { isAutosave: true })]);
}

/** `fields` has the one source that its type needs: `noteId`, `url` or `mediaId`. */
export function createItem(
  store: WorkspaceStore,
  baseId: string,
  fields: Omit<Fields<'knowledgeItem'>, 'baseId' | 'deletedAt'>,
): void {
  const { type, title, mediaId, url, noteId, ...serverFields } = KNOWLEDGE_ITEM_DEFAULTS;
  enqueueChanges(store, [
    buildCreate(
      'knowledgeItem',
      createUuid(),
      { baseId, type, title, mediaId, url, noteId, ...fields },
      serverFields,
    ),
  ]);
}

export function createNoteItem(store: WorkspaceStore, baseId: string, note: Note): void {
  createItem(store, baseId, { type: 'note', title: note.title, noteId: note.id });
}

export function autosaveItemTitle(store: WorkspaceStore, itemId: string, title: string): void {
  enqueueChanges(store, [buildUpdate('knowledgeItem', itemId, { title }, { isAutosave: true })]);
}

export function setItemsLinked(
  store: WorkspaceStore,
  fromItemId: string,
  toItemId: string,
  isLinked: boolean,
): void {
  const linkId = getItemLinkId(fromItemId, toItemId);
  enqueueChanges(store, [
    isLinked
      ? buildCreate('itemLink', linkId, { fromItemId, toItemId, deletedAt: null })
      : buildUpdate('itemLink', linkId, { deletedAt: new Date().toISOString() }),
  ]);
}

export function setBaseAttached(
  store: WorkspaceStore,
  baseId: string,
  { targetType, targetId }: AttachmentTarget,
  isAttached: boolean,
): void {
  const id = getKnowledgeAttachmentId(baseId, targetType, targetId);
  enqueueChanges(store, [
    isAttached
      ? buildCreate('knowledgeAttachment', id, { baseId, targetType, targetId, deletedAt: null })
      : buildUpdate('knowledgeAttachment', id, { deletedAt: new Date().toISOString() }),
  ]);
}
