import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { AGENT_DEFAULTS } from '../domain/agents.js';
import { KnowledgeAttachmentSavedEvent } from '../knowledge/knowledge.events.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import type { Agent, AgentFields } from './agents.dto.js';
import { AgentDeletedEvent } from './agents.events.js';
import { AgentsRepository } from './agents.repository.js';

@Injectable()
export class AgentsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AgentsRepository,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listAgents(userId: string, query: PageQuery): Promise<Page<Agent>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  /** Throws `not_found` for a deleted agent and for another user's. */
  async requireLiveAgent(database: Queryable, userId: string, id: string): Promise<Agent> {
    return this.accessService.requireOwner(
      userId,
      await this.repository.findLiveById(database, id),
    );
  }

  async upsertAgent(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<AgentFields>,
  ): Promise<Agent> {
    const previousAgent = await lockWriteTarget(transaction, this.repository, write);
    const agent = mergeFields<Stored<Agent>>(
      previousAgent ?? { ...AGENT_DEFAULTS, ...buildNewRecordMetadata(write, userId) },
      write,
    );
    this.accessService.requireOwner(userId, agent);
    await this.repository.saveAgent(transaction, agent);
    transaction.recordChange('agent', agent.id, [userId]);
    if (agent.deletedAt !== null) {
      await this.domainEvents.publishEvent(transaction, new AgentDeletedEvent(agent.id));
    }
    return omitFieldStamps(agent);
  }

  /** Detaching stays possible after the agent is deleted. */
  @OnDomainEvent(KnowledgeAttachmentSavedEvent)
  async checkAttachmentTarget(
    transaction: Transaction,
    { attachment }: KnowledgeAttachmentSavedEvent,
  ): Promise<void> {
    if (attachment.targetType === 'agent' && attachment.deletedAt === null) {
      await this.requireLiveAgent(transaction, attachment.ownerId, attachment.targetId);
    }
  }
}
