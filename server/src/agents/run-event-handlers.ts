import { Injectable } from '@nestjs/common';
import { v7 as createOrderedUuid } from 'uuid';
import { UserUpdatedEvent } from '../account/account.events.js';
import { OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { ProjectSavedEvent } from '../projects/projects.events.js';
import { ShareAccessChangedEvent } from '../shares/shares.events.js';
import { TaskSavedEvent } from '../tasks/tasks.events.js';
import { AgentRunsRepository, type RunDependency } from './agent-runs.repository.js';
import type { Agent } from './agents.dto.js';
import { AgentDeletedEvent } from './agents.events.js';
import { AgentsService } from './agents.service.js';
import { RunGuard } from './run-guard.js';
import { RunWriter } from './run-writer.js';
import type { StoredRun } from './stored-run.js';

/** The task fields whose change can stop a run. */
const GUARDED_FIELD_NAMES = ['assigneeAgentId', 'deletedAt', 'projectId'] as const;

/** Starts a run when a task is assigned, and stops the runs that another write invalidates. */
@Injectable()
export class RunEventHandlers {
  constructor(
    private readonly repository: AgentRunsRepository,
    private readonly agentsService: AgentsService,
    private readonly guard: RunGuard,
    private readonly writer: RunWriter,
  ) {}

  @OnDomainEvent(TaskSavedEvent)
  async updateTaskRuns(
    transaction: Transaction,
    { task, previousTask, actorId }: TaskSavedEvent,
  ): Promise<void> {
    if (previousTask && GUARDED_FIELD_NAMES.some(name => task[name] !== previousTask[name])) {
      await this.stopInvalidRuns(transaction, 'task', task.id);
    }
    if (task.deletedAt !== null) {
      await this.stopInvalidRuns(transaction, 'parentTask', task.id);
    }
    const agentId = task.assigneeAgentId;
    if (agentId !== null && agentId !== previousTask?.assigneeAgentId) {
      const agent = await this.agentsService.requireLiveAgent(transaction, actorId, agentId);
      const run = buildNewRun(agent, task.id);
      await this.writer.failRunOnRefusal(transaction, run, () =>
        this.writer.queueRun(transaction, run),
      );
    }
  }

  @OnDomainEvent(UserUpdatedEvent)
  async stopRunsWithoutConsent(
    transaction: Transaction,
    { user, previousUser }: UserUpdatedEvent,
  ): Promise<void> {
    const isConsentWithdrawn = previousUser.aiConsentCategories.some(
      category => !user.aiConsentCategories.includes(category),
    );
    if (isConsentWithdrawn || (previousUser.aiEnabled && !user.aiEnabled)) {
      await this.stopInvalidRuns(transaction, 'owner', user.id);
      await this.stopInvalidRuns(transaction, 'taskOwner', user.id);
    }
  }

  @OnDomainEvent(ProjectSavedEvent)
  async stopDeletedProjectRuns(
    transaction: Transaction,
    { project }: ProjectSavedEvent,
  ): Promise<void> {
    if (project.deletedAt !== null) {
      await this.stopInvalidRuns(transaction, 'project', project.id);
    }
  }

  @OnDomainEvent(ShareAccessChangedEvent)
  async stopRunsWithoutAccess(
    transaction: Transaction,
    { item }: ShareAccessChangedEvent,
  ): Promise<void> {
    if (item.itemType === 'project') {
      await this.stopInvalidRuns(transaction, 'project', item.itemId);
    }
  }

  @OnDomainEvent(AgentDeletedEvent)
  stopDeletedAgentRuns(transaction: Transaction, { agentId }: AgentDeletedEvent): Promise<void> {
    return this.stopInvalidRuns(transaction, 'agent', agentId);
  }

  private async stopInvalidRuns(
    transaction: Transaction,
    dependency: RunDependency,
    id: string,
  ): Promise<void> {
    for (const run of await this.repository.lockActive(transaction, dependency, id)) {
      await this.writer.failRunOnRefusal(transaction, run, () =>
        this.guard.requireRunnable(transaction, run),
      );
    }
  }
}

function buildNewRun(agent: Agent, taskId: string): StoredRun {
  const now = new Date().toISOString();
  return {
    id: createOrderedUuid(),
    ownerId: agent.ownerId,
    agentId: agent.id,
    taskId,
    state: 'queued',
    failureReason: null,
    question: null,
    reply: null,
    result: null,
    steps: [],
    pendingStepId: null,
    reservation: null,
    createdAt: now,
    updatedAt: now,
  };
}
