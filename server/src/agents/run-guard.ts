import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import type { User } from '../account/account.dto.js';
import { AiConsentService, type ConsentScope } from '../ai/ai-consent.service.js';
import { ApiError } from '../common/api-error.js';
import type { Queryable } from '../database/queryable.js';
import type { Task } from '../tasks/tasks.dto.js';
import { TasksRepository } from '../tasks/tasks.repository.js';
import { type FailureReason, failureReasonSchema } from './agent-runs.dto.js';
import type { Agent } from './agents.dto.js';
import { AgentsRepository } from './agents.repository.js';
import { getConsentCategories, type StoredRun } from './stored-run.js';

export interface RunContext {
  run: StoredRun;
  agent: Agent;
  task: Task;
  user: User;
  consentScope: ConsentScope;
}

export function getFailureReason({ code, extensions }: ApiError): FailureReason {
  if (code === 'not_found' || code === 'forbidden') {
    return 'access_lost';
  }
  return failureReasonSchema.catch('internal_error').parse(extensions.reason ?? code);
}

/** The conditions under which a run may start, resume or take a step. */
@Injectable()
export class RunGuard {
  constructor(
    private readonly agentsRepository: AgentsRepository,
    private readonly tasksRepository: TasksRepository,
    private readonly accessService: AccessService,
    private readonly consentService: AiConsentService,
  ) {}

  /** Throws an ApiError that `getFailureReason` translates if the run must stop. */
  async requireRunnable(database: Queryable, run: StoredRun): Promise<RunContext> {
    const agent = await this.agentsRepository.findLiveById(database, run.agentId);
    const task = await this.tasksRepository.findLiveById(database, run.taskId);
    if (!agent || !task) {
      throw new ApiError('invalid_state', "The run's agent or task is deleted", {
        reason: 'deleted',
      });
    }
    await this.accessService.requireRole(database, run.ownerId, task, 'editor');
    if (task.assigneeAgentId !== agent.id) {
      throw new ApiError('invalid_state', `assigneeAgentId is no longer ${agent.id}`, {
        reason: 'reassigned',
      });
    }
    const consentScope: ConsentScope = {
      userId: run.ownerId,
      taskOwnerIds: [task.ownerId],
      categories: getConsentCategories(run.steps),
    };
    const user = await this.consentService.requireConsent(database, consentScope);
    return { run, agent, task, user, consentScope };
  }
}
