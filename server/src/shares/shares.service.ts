import { Inject, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { MailService } from '../mail/mail.service.js';
import { buildInvitationMail } from './invitation-mail.js';
import { type LockedShare, ShareWriter } from './share-writer.js';
import type { SharedItem } from './shared-items.repository.js';
import type { Invitation, Share, SharePatch } from './shares.dto.js';
import { type ShareRow, SharesRepository } from './shares.repository.js';

const INVITATIONS_PER_USER: RateLimit = {
  name: 'Invitation per user',
  maxHitCount: 30,
  windowSec: 3600,
};

@Injectable()
export class SharesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: SharesRepository,
    private readonly writer: ShareWriter,
    private readonly accessService: AccessService,
    private readonly accountRepository: AccountRepository,
    private readonly mailService: MailService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Inviting an address again sets its role and sends no mail, so a retry is safe. */
  async createShare(userId: string, invitation: Invitation): Promise<Share> {
    await this.rateLimiter.consumeHit(INVITATIONS_PER_USER, userId);
    return this.database.runTransaction(async transaction => {
      await this.accountRepository.lockEmail(transaction, invitation.email);
      const item = await this.writer.lockItem(transaction, invitation);
      if (!item?.isLive) {
        throw createNotFoundError();
      }
      await this.accessService.requireRole(transaction, userId, item, 'owner');
      const existingShare = await this.repository.findRowByInvitation(transaction, invitation);
      return existingShare
        ? this.changeRole(transaction, existingShare, invitation.role)
        : this.inviteAddress(transaction, item, invitation);
    });
  }

  updateShare(userId: string, shareId: string, { role }: SharePatch): Promise<Share> {
    return this.database.runTransaction(async transaction => {
      const share = await this.lockExistingShare(transaction, shareId);
      await this.accessService.requireRole(transaction, userId, share.item, 'owner');
      return this.changeRole(transaction, share, role);
    });
  }

  /** Shows the invitee's id and name to the other members. Access does not depend on it. */
  acceptShare(userId: string, shareId: string): Promise<Share> {
    return this.database.runTransaction(async transaction => {
      const share = await this.lockExistingShare(transaction, shareId);
      if (share.userId !== userId) {
        throw createNotFoundError();
      }
      await this.repository.markAccepted(transaction, share.id);
      await this.writer.deliverShare(transaction, share);
      return this.repository.getById(transaction, share.id);
    });
  }

  /** The owner removes a collaborator, or a collaborator leaves. */
  deleteShare(userId: string, shareId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const share = await this.lockExistingShare(transaction, shareId);
      if (share.userId !== userId) {
        await this.accessService.requireRole(transaction, userId, share.item, 'owner');
      }
      await this.writer.revokeShare(transaction, share);
    });
  }

  private async lockExistingShare(transaction: Transaction, shareId: string): Promise<LockedShare> {
    const share = await this.writer.lockShare(transaction, shareId);
    if (!share) {
      throw createNotFoundError();
    }
    return share;
  }

  private async changeRole(
    transaction: Transaction,
    share: ShareRow,
    role: Share['role'],
  ): Promise<Share> {
    await this.writer.updateRole(transaction, share, role);
    return this.repository.getById(transaction, share.id);
  }

  private async inviteAddress(
    transaction: Transaction,
    item: SharedItem,
    invitation: Invitation,
  ): Promise<Share> {
    const owner = await this.accountRepository.getById(transaction, item.ownerId);
    if (invitation.email === owner.email) {
      throw new ApiError('validation_failed', "email must differ from the owner's address");
    }
    const invitee = await this.accountRepository.findByEmail(transaction, invitation.email);
    const row = await this.repository.insertShare(
      transaction,
      invitation,
      owner.id,
      invitee?.id ?? null,
    );
    await this.writer.deliverShare(transaction, row);
    await this.writer.deliverContent(transaction, row);

    const share = await this.repository.getById(transaction, row.id);
    await this.mailService.enqueueMail(
      transaction,
      buildInvitationMail(share, item.title, (invitee ?? owner).locale, this.config.PUBLIC_URL),
    );
    return share;
  }
}
