import { Injectable } from '@nestjs/common';
import {
  AccountDeletingEvent,
  UserSignedInEvent,
  UserUpdatedEvent,
} from '../account/account.events.js';
import { OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { NoteSavedEvent, NotesPurgingEvent } from '../notes/notes.events.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { recordPurge } from '../records/tombstones.js';
import { ShareWriter } from './share-writer.js';
import { SharesRepository } from './shares.repository.js';

/** Keeps shares consistent with their users and items. */
@Injectable()
export class ShareEventHandlers {
  constructor(
    private readonly repository: SharesRepository,
    private readonly writer: ShareWriter,
  ) {}

  /** The publisher holds the lock on the address, so no invitation is added concurrently. */
  @OnDomainEvent(UserSignedInEvent)
  async claimInvitations(transaction: Transaction, { user }: UserSignedInEvent): Promise<void> {
    const shares = await this.repository.findUnclaimedRows(transaction, user.email);
    for (const share of await this.writer.lockShares(transaction, shares)) {
      await this.repository.updateUserId(transaction, share.id, user.id);
      await this.writer.deliverContent(transaction, { ...share, userId: user.id });
    }
  }

  @OnDomainEvent(UserUpdatedEvent)
  async deliverNewName(
    transaction: Transaction,
    { user, previousUser }: UserUpdatedEvent,
  ): Promise<void> {
    if (user.name !== previousUser.name) {
      const shares = await this.repository.findRowsNamingUser(transaction, user.id);
      for (const share of await this.writer.lockShares(transaction, shares)) {
        await this.writer.deliverShare(transaction, share);
      }
    }
  }

  @OnDomainEvent(AccountDeletingEvent)
  async revokeUserShares(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    const shares = await this.repository.findRowsByMember(transaction, user.id);
    for (const share of await this.writer.lockShares(transaction, shares)) {
      await this.writer.revokeShare(transaction, share);
    }
  }

  /** A note that moves into another user's project has a new owner, who did not create its shares. */
  @OnDomainEvent(NoteSavedEvent)
  async revokeTransferredShares(
    transaction: Transaction,
    { note, previousNote }: NoteSavedEvent,
  ): Promise<void> {
    if (previousNote && note.ownerId !== previousNote.ownerId) {
      const itemKey = { itemType: 'note', itemId: note.id } as const;
      for (const share of await this.repository.findRowsByItem(transaction, itemKey)) {
        await this.writer.revokeShare(transaction, share);
      }
    }
  }

  @OnDomainEvent(ProjectsPurgingEvent)
  async purgeProjectShares(
    transaction: Transaction,
    { projectIds }: ProjectsPurgingEvent,
  ): Promise<void> {
    const shares = await this.repository.purgeByItemIds(transaction, 'project', projectIds);
    await recordPurge(transaction, 'share', shares);
  }

  @OnDomainEvent(NotesPurgingEvent)
  async purgeNoteShares(transaction: Transaction, { noteIds }: NotesPurgingEvent): Promise<void> {
    const shares = await this.repository.purgeByItemIds(transaction, 'note', noteIds);
    await recordPurge(transaction, 'share', shares);
  }
}
