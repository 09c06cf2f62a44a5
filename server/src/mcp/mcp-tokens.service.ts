import { Inject, Injectable } from '@nestjs/common';
import { AccountDeletingEvent } from '../account/account.events.js';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { createToken, hashToken } from '../common/secrets.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { MAX_MCP_TOKEN_COUNT } from '../domain/mcp-tokens.js';
import { OnSchedule } from '../jobs/job.js';
import { getPurgeCutoff } from '../records/tombstones.js';
import type { McpCredentials, McpToken } from './mcp-tokens.dto.js';
import { McpTokensRepository } from './mcp-tokens.repository.js';

/** Lets secret scanners recognize a token in a committed configuration file. */
const TOKEN_PREFIX = 'dk_mcp_';

@Injectable()
export class McpTokensService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: McpTokensRepository,
  ) {}

  listTokens(userId: string): Promise<McpToken[]> {
    return this.repository.findActiveTokens(this.database, userId);
  }

  issueToken(userId: string, label: string): Promise<McpCredentials> {
    return this.database.runTransaction(async transaction => {
      await transaction.lockKeys([`mcp_tokens:${userId}`]);
      const activeTokens = await this.repository.findActiveTokens(transaction, userId);
      if (activeTokens.length >= MAX_MCP_TOKEN_COUNT) {
        throw new ApiError(
          'invalid_state',
          `A user can have at most ${MAX_MCP_TOKEN_COUNT} MCP tokens. Revoke one first`,
        );
      }
      const token = TOKEN_PREFIX + createToken();
      const { id } = await this.repository.insertToken(
        transaction,
        userId,
        hashToken(token),
        label,
      );
      return { id, token, url: `${this.config.PUBLIC_URL}/mcp` };
    });
  }

  /** Returns the id of the token's user. */
  async authenticateToken(token: string): Promise<string> {
    const userId = await this.repository.touchToken(this.database, hashToken(token));
    if (!userId) {
      throw new ApiError(
        'unauthorized',
        'The MCP token in the Authorization header is missing, unknown or revoked',
      );
    }
    return userId;
  }

  async revokeToken(userId: string, id: string): Promise<void> {
    if (!(await this.repository.revokeToken(this.database, userId, id))) {
      throw createNotFoundError();
    }
  }

  @OnDomainEvent(AccountDeletingEvent)
  deleteUserTokens(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    return this.repository.deleteByUserId(transaction, user.id);
  }

  @OnSchedule('purge_mcp_tokens', '17 3 * * *')
  purgeRevokedTokens(): Promise<void> {
    return this.repository.deleteRevokedBefore(this.database, getPurgeCutoff());
  }
}
