import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { AccountService } from '../account/account.service.js';
import type { OptionalContext } from '../ai/ai-use-case.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { getZonedDate } from '../common/zoned-time.js';
import { Database } from '../database/database.js';
import { TasksService } from '../tasks/tasks.service.js';
import { projectPlanUseCase } from './project-plan.use-case.js';
import type { ProjectPlan, ProjectPlanRequest } from './project-plans.dto.js';
import { schedulePlan } from './schedule-plan.js';

const MAX_EXISTING_TASK_COUNT = 200;

@Injectable()
export class ProjectPlansService {
  constructor(
    private readonly database: Database,
    private readonly aiGateway: AiGateway,
    private readonly accessService: AccessService,
    private readonly accountService: AccountService,
    private readonly tasksService: TasksService,
  ) {}

  /** Returns a proposal and creates nothing. */
  async proposePlan(
    userId: string,
    { goal, projectId }: ProjectPlanRequest,
    signal: AbortSignal,
  ): Promise<ProjectPlan> {
    const { ownerId } = await this.accessService.requireDestination(
      this.database,
      userId,
      projectId ?? null,
    );
    const result = await this.aiGateway.generateResult({
      userId,
      ownerId,
      categories: ['tasks'],
      useCase: projectPlanUseCase,
      input: { goal },
      optionalContext: projectId ? await this.loadProjectContext(userId, projectId) : [],
      signal,
    });
    const { tz } = await this.accountService.getUser(userId);
    return schedulePlan(result, getZonedDate(new Date(), tz));
  }

  private async loadProjectContext(userId: string, projectId: string): Promise<OptionalContext[]> {
    const { items: tasks } = await this.tasksService.listTasks(userId, {
      projectId,
      limit: MAX_EXISTING_TASK_COUNT,
    });
    return [{ name: 'existingTasks', category: 'tasks', items: tasks.map(task => task.title) }];
  }
}
