import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import type { User } from '../account/account.dto.js';
import { AccountRepository } from '../account/account.repository.js';
import { hasConsent } from '../ai/ai-consent.service.js';
import { ApiError } from '../common/api-error.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { TasksRepository } from '../tasks/tasks.repository.js';
import type { AgentRun, AgentRunQuery } from './agent-runs.dto.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
import { RunWriter } from './run-writer.js';
import { appendStep, type RunStep, type StoredRun, toAgentRun } from './stored-run.js';

@Injectable()
export class AgentRunsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AgentRunsRepository,
    private readonly writer: RunWriter,
    private readonly tasksRepository: TasksRepository,
    private readonly accountRepository: AccountRepository,
    private readonly accessService: AccessService,
  ) {}

  async listRuns(userId: string, query: AgentRunQuery): Promise<Page<AgentRun>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  replyToRun(userId: string, runId: string, reply: string): Promise<AgentRun> {
    return this.updateRun(userId, runId, ['needs_input'], (transaction, run) => {
      const steps = appendStep(run.steps, { type: 'reply', input: reply });
      return this.writer.queueRun(transaction, { ...run, reply, steps });
    });
  }

  cancelRun(userId: string, runId: string): Promise<AgentRun> {
    return this.updateRun(userId, runId, ['queued', 'running', 'needs_input'], (transaction, run) =>
      this.writer.failRun(transaction, run, 'cancelled'),
    );
  }

  /** Starts over, but keeps the answered questions so that the user is not asked them again. */
  retryRun(userId: string, runId: string): Promise<AgentRun> {
    return this.updateRun(userId, runId, ['failed'], async (transaction, run) => {
      if (await this.repository.hasLaterRun(transaction, run)) {
        throw new ApiError('invalid_state', `Task ${run.taskId} has a later run`);
      }
      const user = await this.accountRepository.getById(transaction, userId);
      const steps = filterAnsweredSteps(run.steps, user);
      const [question = null, reply = null] = steps.slice(-2).map(step => step.input);
      return this.writer.queueRun(transaction, { ...run, steps, question, reply });
    });
  }

  private updateRun(
    userId: string,
    runId: string,
    expectedStates: AgentRun['state'][],
    update: (transaction: Transaction, run: StoredRun) => Promise<StoredRun>,
  ): Promise<AgentRun> {
    return this.database.runTransaction(async transaction => {
      const run = await this.lockOwnRun(transaction, userId, runId);
      if (!expectedStates.includes(run.state)) {
        throw new ApiError(
          'invalid_state',
          `state must be ${expectedStates.join(' or ')}, received ${run.state}`,
        );
      }
      return toAgentRun(await update(transaction, run));
    });
  }

  /** Locks the task first, as an assignment does, so that a task never gets two active runs. */
  private async lockOwnRun(
    transaction: Transaction,
    userId: string,
    runId: string,
  ): Promise<StoredRun> {
    const [run] = await this.repository.findByIds(transaction, [runId]);
    const { taskId } = this.accessService.requireOwner(userId, run);
    await this.tasksRepository.lockById(transaction, taskId);
    return this.accessService.requireOwner(
      userId,
      await this.repository.lockById(transaction, runId),
    );
  }
}

/** The pairs of question and reply that consent still covers. Both steps of a pair have the same categories. */
function filterAnsweredSteps(steps: RunStep[], user: User): RunStep[] {
  return steps
    .filter((step, index) => step.type === 'reply' || steps[index + 1]?.type === 'reply')
    .filter(step => step.categories.every(category => hasConsent(user, category)));
}
