import type { KnowledgeAttachment } from './knowledge-attachments.dto.js';
import type { KnowledgeItem } from './knowledge-items.dto.js';

export class KnowledgeItemSavedEvent {
  constructor(
    readonly item: KnowledgeItem,
    /** Undefined for a new item. */
    readonly previousItem: KnowledgeItem | undefined,
  ) {}
}

export class KnowledgeBaseRestoredEvent {
  constructor(readonly baseId: string) {}
}

/** Published before the bases' rows are deleted, so that handlers can purge their records. */
export class KnowledgeBasesPurgingEvent {
  constructor(readonly baseIds: string[]) {}
}

/** Published before the items' rows are deleted, so that handlers can purge their records. */
export class KnowledgeItemsPurgingEvent {
  constructor(readonly itemIds: string[]) {}
}

/** The module of a target other than a project checks its owner in a handler, and throws to refuse the write. */
export class KnowledgeAttachmentSavedEvent {
  constructor(readonly attachment: KnowledgeAttachment) {}
}
