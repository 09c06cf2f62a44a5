import type { ItemKey } from './shares.dto.js';

/** Published after a share of `item` is revoked or given another role. */
export class ShareAccessChangedEvent {
  constructor(readonly item: ItemKey) {}
}
