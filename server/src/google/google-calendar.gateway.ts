import { Inject, Injectable } from '@nestjs/common';
import pg from 'pg';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { GoogleCalendarAdapter } from './google-calendar.adapter.js';
import { GoogleConnectionsRepository, type GoogleGrant } from './google-connections.repository.js';
import { GoogleError, isGoogleFailure } from './google-error.js';
import { GoogleOAuthAdapter } from './google-oauth.adapter.js';
import { GoogleTokenCipher } from './google-token.cipher.js';

/** The first import of a large calendar holds the lock for seconds, and each waiter occupies a connection. */
const LOCK_TIMEOUT_MS = 5000;
const LOCK_NOT_AVAILABLE = '55P03';

/** Gives pulls and pushes an authorized calendar, and keeps the stored grant current. */
@Injectable()
export class GoogleCalendarGateway {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: GoogleConnectionsRepository,
    private readonly oauthAdapter: GoogleOAuthAdapter,
    private readonly cipher: GoogleTokenCipher,
  ) {}

  /** Skips `work` if the user has no usable grant. A grant that Google refuses becomes `reconnect_required`. */
  async runIfConnected(
    userId: string,
    timeoutMs: number,
    work: (calendar: GoogleCalendarAdapter, grant: GoogleGrant) => Promise<void>,
  ): Promise<void> {
    const grant = await this.repository.findGrant(this.database, userId);
    if (grant?.status !== 'connected' || !getCapabilities(this.config).googleCalendar) {
      return;
    }
    try {
      const tokens = await this.cipher.decryptTokens(grant.encryptedTokens);
      if (!tokens) {
        throw new GoogleError('invalid_grant', 'The stored tokens cannot be decrypted');
      }
      const client = this.oauthAdapter.createClient(tokens, timeoutMs);
      await work(new GoogleCalendarAdapter(client, this.config.GOOGLE_API_URL), grant);
      if (client.credentials.access_token !== tokens.access_token) {
        const encryptedTokens = await this.cipher.encryptTokens(client.credentials);
        await this.repository.saveTokens(this.database, grant.id, encryptedTokens);
      }
    } catch (error) {
      if (!isGoogleFailure(error, 'invalid_grant')) {
        throw error;
      }
      await this.runGrantTransaction(grant, async transaction => {
        await this.repository.markReconnectRequired(transaction, grant.id);
        transaction.recordChange('googleConnection', userId, [userId]);
      });
    }
  }

  /** Runs `work` under the grant's lock, unless `grant` has been ended or replaced since it was read. */
  async runGrantTransaction<Result>(
    grant: GoogleGrant,
    work: (transaction: Transaction, currentGrant: GoogleGrant) => Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await this.database.runTransaction(async transaction => {
        await transaction.query(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`);
        const currentGrant = await this.repository.lockGrant(transaction, grant.userId);
        return currentGrant?.id === grant.id ? work(transaction, currentGrant) : undefined;
      });
    } catch (error) {
      throw error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE
        ? new GoogleError('transient', `The calendar stayed locked for ${LOCK_TIMEOUT_MS} ms`)
        : error;
    }
  }
}
