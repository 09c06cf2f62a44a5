import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { KnowledgeAttachmentsService } from '../knowledge/knowledge-attachments.service.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import { recordPurge } from '../records/tombstones.js';
import { ShareAccessChangedEvent } from '../shares/shares.events.js';
import { TasksPurgedEvent } from '../tasks/tasks.events.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
import { AgentsRepository } from './agents.repository.js';

/** Removes deleted agents, and the runs and assignments that can no longer be used. */
@Injectable()
export class AgentPurger {
  constructor(
    private readonly agentsRepository: AgentsRepository,
    private readonly runsRepository: AgentRunsRepository,
    private readonly attachmentsService: KnowledgeAttachmentsService,
    private readonly accessService: AccessService,
  ) {}

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeAgents(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const agents = await this.agentsRepository.lockDeleted(transaction, scope);
    const agentIds = agents.map(agent => agent.id);
    const runs = await this.runsRepository.purgeByAgentIds(transaction, agentIds);
    await recordPurge(transaction, 'agentRun', runs);
    await this.attachmentsService.purgeTargetAttachments(transaction, 'agent', agentIds);
    await this.agentsRepository.deleteByIds(transaction, agentIds);
    await recordPurge(transaction, 'agent', agents);
    await this.unassignTasks(transaction);
  }

  @OnDomainEvent(TasksPurgedEvent)
  async purgeTaskRuns(transaction: Transaction, { taskIds }: TasksPurgedEvent): Promise<void> {
    const runs = await this.runsRepository.purgeByTaskIds(transaction, taskIds);
    await recordPurge(transaction, 'agentRun', runs);
  }

  @OnDomainEvent(ShareAccessChangedEvent)
  async unassignFormerEditorAgents(
    transaction: Transaction,
    { item }: ShareAccessChangedEvent,
  ): Promise<void> {
    if (item.itemType === 'project') {
      await this.unassignTasks(transaction, item.itemId);
    }
  }

  private async unassignTasks(transaction: Transaction, projectId?: string): Promise<void> {
    for (const task of await this.agentsRepository.clearInvalidAssignees(transaction, projectId)) {
      const memberIds = await this.accessService.getMemberIds(transaction, task);
      transaction.recordChange('task', task.id, memberIds);
    }
  }
}
