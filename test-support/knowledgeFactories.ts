import {
  getItemLinkId,
  getKnowledgeAttachmentId,
  KNOWLEDGE_ITEM_DEFAULTS,
} from '../server/src/domain/knowledge';
import { buildRecord } from './factories';

export function buildBase(overrides = {}) {
  return buildRecord({ name: 'Venues', description: null, ...overrides });
}

export function buildItem(base, overrides = {}) {
  return buildRecord({
    ...KNOWLEDGE_ITEM_DEFAULTS,
    baseId: base.id,
    title: 'Contract',
    indexStatus: 'ready',
    ...overrides,
  });
}

export function buildItemLink(fromItem, toItem) {
  return buildRecord({
    id: getItemLinkId(fromItem.id, toItem.id),
    fromItemId: fromItem.id,
    toItemId: toItem.id,
  });
}

export function buildAttachment(base, targetType, target) {
  return buildRecord({
    id: getKnowledgeAttachmentId(base.id, targetType, target.id),
    baseId: base.id,
    targetType,
    targetId: target.id,
  });
}
