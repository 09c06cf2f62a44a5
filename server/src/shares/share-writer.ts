import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { DomainEvents } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { type SharedItem, SharedItemsRepository } from './shared-items.repository.js';
import type { ItemKey, Share } from './shares.dto.js';
import { ShareAccessChangedEvent } from './shares.events.js';
import { type ShareRow, SharesRepository } from './shares.repository.js';

export interface LockedShare extends ShareRow {
  item: SharedItem;
}

/** Locks shares and delivers their effects to devices. It checks no permission. */
@Injectable()
export class ShareWriter {
  constructor(
    private readonly repository: SharesRepository,
    private readonly itemsRepository: SharedItemsRepository,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  /** Must precede every change to the item's shares. */
  async lockItem(transaction: Transaction, itemKey: ItemKey): Promise<SharedItem | undefined> {
    const item = await this.itemsRepository.lockItem(transaction, itemKey);
    if (item) {
      // Otherwise concurrent revocations of a note and of its project would each see the other share.
      await this.accessService.lockProjectMembers(transaction, item);
    }
    return item;
  }

  async lockShare(transaction: Transaction, shareId: string): Promise<LockedShare | undefined> {
    const itemKey = await this.repository.findRowById(transaction, shareId);
    const item = itemKey && (await this.lockItem(transaction, itemKey));
    // The share can be claimed or deleted while this transaction waits for the lock.
    const share = await this.repository.findRowById(transaction, shareId);
    return item && share && { ...share, item };
  }

  /** Returns the current state of those of `shares` that still exist. */
  async lockShares(transaction: Transaction, shares: ShareRow[]): Promise<ShareRow[]> {
    const lockedShares: ShareRow[] = [];
    for (const { id } of shares) {
      const share = await this.lockShare(transaction, id);
      if (share) {
        lockedShares.push(share);
      }
    }
    return lockedShares;
  }

  async deliverShare(transaction: Transaction, share: ShareRow): Promise<void> {
    transaction.recordChange('share', share.id, await this.listRecipientIds(transaction, share));
  }

  /** Backfills the item's records that the share's user can now read, and removes those that no share covers. */
  async deliverContent(transaction: Transaction, share: ShareRow): Promise<void> {
    const { userId } = share;
    if (userId === null) {
      return;
    }
    const changes = await this.itemsRepository.findAccessChanges(transaction, share, userId);
    for (const { entityType, entityId, isReadable } of changes) {
      if (isReadable) {
        transaction.recordChange(entityType, entityId, [userId]);
      } else {
        transaction.recordRemoval(entityType, entityId, [userId]);
      }
    }
  }

  async updateRole(transaction: Transaction, share: ShareRow, role: Share['role']): Promise<void> {
    await this.repository.updateRole(transaction, share.id, role);
    await this.deliverShare(transaction, share);
    await this.domainEvents.publishEvent(transaction, new ShareAccessChangedEvent(share));
  }

  async revokeShare(transaction: Transaction, share: ShareRow): Promise<void> {
    transaction.recordRemoval('share', share.id, await this.listRecipientIds(transaction, share));
    await this.repository.deleteById(transaction, share.id);
    await this.deliverContent(transaction, share);
    await this.domainEvents.publishEvent(transaction, new ShareAccessChangedEvent(share));
  }

  /** A share is visible to the owner and to everyone with a share of the same item. */
  private async listRecipientIds(transaction: Transaction, share: ShareRow): Promise<string[]> {
    const itemShares = await this.repository.findRowsByItem(transaction, share);
    return [share.ownerId, ...itemShares.flatMap(({ userId }) => userId ?? [])];
  }
}
