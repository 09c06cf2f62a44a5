import { v5 as createNameUuid } from 'uuid';

export const KNOWLEDGE_ITEM_TYPES = [
  'note',
  'document',
  'image',
  'audio',
  'video',
  'link',
] as const;

export const ATTACHMENT_TARGET_TYPES = ['project', 'agent'] as const;
export type AttachmentTargetType = (typeof ATTACHMENT_TARGET_TYPES)[number];

export const MAX_URL_LENGTH = 2048;

/** Why an item's content is not searchable, and the `indexStatus` that goes with each reason. */
export const INDEX_STATUS_BY_REASON = {
  no_text: 'ready',
  unsupported_format: 'ready',
  ai_consent_required: 'ready',
  transcription_unavailable: 'ready',
  encrypted: 'failed',
  corrupt: 'failed',
  undecodable_text: 'failed',
  too_large: 'failed',
  timeout: 'failed',
  link_unreachable: 'failed',
  link_blocked: 'failed',
  transcription_failed: 'failed',
  transcription_limit_reached: 'failed',
  internal_error: 'failed',
} as const;
export type IndexReason = keyof typeof INDEX_STATUS_BY_REASON;

export const KNOWLEDGE_BASE_DEFAULTS = { name: '', description: null } as const;

export const KNOWLEDGE_ITEM_DEFAULTS = {
  type: 'document',
  title: '',
  mediaId: null,
  url: null,
  noteId: null,
  indexStatus: 'pending',
  indexReason: null,
  mime: null,
  pageCount: null,
  durationSec: null,
} as const;

const ITEM_LINK_NAMESPACE = '5d0f3c52-8a41-4b7e-9c26-71e4b0a9d318';
const ATTACHMENT_NAMESPACE = 'b7a91e04-36cd-4f58-8e13-c2d95f60a47b';

/** The same id for either order, because a link is symmetric. */
export function getItemLinkId(fromItemId: string, toItemId: string): string {
  return createNameUuid([fromItemId, toItemId].sort().join(':'), ITEM_LINK_NAMESPACE);
}

export function getKnowledgeAttachmentId(
  baseId: string,
  targetType: AttachmentTargetType,
  targetId: string,
): string {
  return createNameUuid(`${baseId}:${targetType}:${targetId}`, ATTACHMENT_NAMESPACE);
}
