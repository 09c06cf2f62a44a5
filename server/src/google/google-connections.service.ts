import { Injectable } from '@nestjs/common';
import { AccountDeletingEvent } from '../account/account.events.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { EventsRepository } from '../events/events.repository.js';
import { EventsService } from '../events/events.service.js';
import { OnJob } from '../jobs/job.js';
import type { GoogleConnection } from './google-connections.dto.js';
import { GoogleConnectionsRepository, type GoogleGrant } from './google-connections.repository.js';
import { GoogleEventLinksRepository } from './google-event-links.repository.js';
import { GoogleIdTokenVerifier } from './google-id-token.verifier.js';
import { GoogleOAuthAdapter } from './google-oauth.adapter.js';
import { GoogleTokenCipher } from './google-token.cipher.js';
import { enqueuePull, type RevocationPayload, revokeGrantJob } from './google.jobs.js';
import { hasUnpushedChanges } from './synced-fields.js';

@Injectable()
export class GoogleConnectionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: GoogleConnectionsRepository,
    private readonly linksRepository: GoogleEventLinksRepository,
    private readonly eventsRepository: EventsRepository,
    private readonly eventsService: EventsService,
    private readonly oauthAdapter: GoogleOAuthAdapter,
    private readonly verifier: GoogleIdTokenVerifier,
    private readonly cipher: GoogleTokenCipher,
  ) {}

  async connectCalendar(userId: string, serverAuthCode: string): Promise<GoogleConnection> {
    const tokens = await this.oauthAdapter.exchangeCode(serverAuthCode);
    const account = await this.verifier.verifyIdToken(tokens.id_token ?? '');
    if (!account) {
      throw new ApiError('google_access_denied', 'Google returned no valid ID token');
    }
    const { subject, email } = account;
    tokens.refresh_token ??= await this.findRefreshToken(userId, subject);
    if (!tokens.refresh_token) {
      throw new ApiError('google_access_denied', 'Google returned no refresh token');
    }
    const encryptedTokens = await this.cipher.encryptTokens(tokens);
    return this.database.runTransaction(async transaction => {
      const previousGrant = await this.repository.lockGrant(transaction, userId);
      if (previousGrant && previousGrant.subject !== subject) {
        await this.disconnectCalendar(transaction, userId);
      }
      await enqueuePull(transaction, userId);
      transaction.recordChange('googleConnection', userId, [userId]);
      return this.repository.saveConnection(transaction, {
        userId,
        subject,
        email,
        encryptedTokens,
      });
    });
  }

  /** Ends the user's grant, if there is one, and removes the imported events. It deletes nothing at Google. */
  async disconnectCalendar(transaction: Transaction, userId: string): Promise<void> {
    const grant = await this.repository.lockGrant(transaction, userId);
    if (!grant) {
      return;
    }
    await this.removeImportedEvents(transaction, grant);
    for (const { id } of await this.linksRepository.detachEvents(transaction, userId)) {
      transaction.recordChange('event', id, [userId]);
    }
    await this.repository.deleteConnection(transaction, userId);
    transaction.recordRemoval('googleConnection', userId, [userId]);
    const { subject, encryptedTokens } = grant;
    await revokeGrantJob.enqueue(transaction, { subject, encryptedTokens });
  }

  @OnDomainEvent(AccountDeletingEvent)
  endUserGrant(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    return this.disconnectCalendar(transaction, user.id);
  }

  @OnJob(revokeGrantJob)
  async revokeGrant({ subject, encryptedTokens }: RevocationPayload): Promise<void> {
    // Revocation ends every grant of the Google account, including one that was given since.
    if (await this.repository.isSubjectConnected(this.database, subject)) {
      return;
    }
    const tokens = await this.cipher.decryptTokens(encryptedTokens);
    if (tokens?.refresh_token) {
      await this.oauthAdapter.revokeToken(tokens.refresh_token);
    }
  }

  private async findRefreshToken(userId: string, subject: string): Promise<string | null> {
    const grant = await this.repository.findGrant(this.database, userId);
    if (grant?.subject !== subject) {
      return null;
    }
    return (await this.cipher.decryptTokens(grant.encryptedTokens))?.refresh_token ?? null;
  }

  /** Keeps an imported event that holds an edit which Google has not received. */
  private async removeImportedEvents(transaction: Transaction, grant: GoogleGrant): Promise<void> {
    const links = await this.linksRepository.findAll(transaction, grant);
    const remoteFieldsById = new Map(links.map(link => [link.eventId, link.remoteFields]));
    const events = await this.eventsRepository.findByIds(transaction, [...remoteFieldsById.keys()]);
    const removedIds = events
      .filter(event => event.source === 'google')
      .filter(
        event =>
          event.deletedAt ||
          event.isReadOnly ||
          !hasUnpushedChanges(event, remoteFieldsById.get(event.id) ?? null),
      )
      .map(event => event.id);
    await this.eventsService.removeEvents(transaction, grant.userId, removedIds);
  }
}
