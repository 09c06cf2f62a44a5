import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { OnSchedule } from '../jobs/job.js';
import { KnowledgeAttachmentsService } from '../knowledge/knowledge-attachments.service.js';
import { getPurgeCutoff, recordPurge } from '../records/tombstones.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
import { AgentsRepository } from './agents.repository.js';

@Injectable()
export class AgentPurger {
  constructor(
    private readonly database: Database,
    private readonly agentsRepository: AgentsRepository,
    private readonly runsRepository: AgentRunsRepository,
    private readonly attachmentsService: KnowledgeAttachmentsService,
    private readonly accessService: AccessService,
  ) {}

  /** Also purges the runs of purged tasks, so it is scheduled after `purge_tasks`. */
  @OnSchedule('purge_agents', '52 3 * * *')
  purgeAgents(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const agents = await this.agentsRepository.lockDeletedBefore(transaction, getPurgeCutoff());
      const agentIds = agents.map(agent => agent.id);
      const runs = await this.runsRepository.purgeOrphans(transaction, agentIds);
      await recordPurge(transaction, 'agentRun', runs);
      await this.attachmentsService.purgeTargetAttachments(transaction, 'agent', agentIds);
      await this.agentsRepository.deleteByIds(transaction, agentIds);
      await recordPurge(transaction, 'agent', agents);
      await this.unassignTasks(transaction);
    });
  }

  private async unassignTasks(transaction: Transaction): Promise<void> {
    for (const task of await this.agentsRepository.clearDanglingAssignees(transaction)) {
      const memberIds = await this.accessService.getMemberIds(transaction, task);
      transaction.recordChange('task', task.id, memberIds);
    }
  }
}
