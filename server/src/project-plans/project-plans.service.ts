import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { AiConsentService, type ConsentScope } from '../ai/ai-consent.service.js';
import type { OptionalContext } from '../ai/ai-use-case.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { getZonedDate } from '../common/zoned-time.js';
import { Database } from '../database/database.js';
import { KnowledgeAttachmentsRepository } from '../knowledge/knowledge-attachments.repository.js';
import { SearchService } from '../search/search.service.js';
import { TasksService } from '../tasks/tasks.service.js';
import { projectPlanUseCase } from './project-plan.use-case.js';
import type { ProjectPlan, ProjectPlanRequest } from './project-plans.dto.js';
import { schedulePlan } from './schedule-plan.js';

const MAX_EXISTING_TASK_COUNT = 200;
const MAX_EXCERPT_COUNT = 8;

@Injectable()
export class ProjectPlansService {
  constructor(
    private readonly database: Database,
    private readonly aiGateway: AiGateway,
    private readonly consentService: AiConsentService,
    private readonly accessService: AccessService,
    private readonly tasksService: TasksService,
    private readonly attachmentsRepository: KnowledgeAttachmentsRepository,
    private readonly searchService: SearchService,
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
    const consentScope: ConsentScope = { userId, taskOwnerIds: [ownerId], categories: ['tasks'] };
    // Checked first, because finding excerpts sends the goal to the embedding model.
    const { tz, aiConsentCategories } = await this.consentService.requireConsent(
      this.database,
      consentScope,
    );
    const result = await this.aiGateway.generateResult({
      ...consentScope,
      // The excerpts are selected under these categories, so withdrawing any of them stops a retry.
      categories: aiConsentCategories,
      useCase: projectPlanUseCase,
      input: { goal },
      optionalContext: projectId ? await this.loadProjectContext(userId, projectId, goal) : [],
      signal,
    });
    return schedulePlan(result, getZonedDate(new Date(), tz));
  }

  private async loadProjectContext(
    userId: string,
    projectId: string,
    goal: string,
  ): Promise<OptionalContext[]> {
    const { items: tasks } = await this.tasksService.listTasks(userId, {
      projectId,
      limit: MAX_EXISTING_TASK_COUNT,
    });
    const baseIds = await this.attachmentsRepository.findAttachedBaseIds(
      this.database,
      userId,
      'project',
      projectId,
    );
    const hits = await this.searchService.searchBasesForModel(userId, baseIds, goal);
    const excerpts = hits
      .slice(0, MAX_EXCERPT_COUNT)
      .map(({ result, text }) => ({ title: result.title, text }));
    return [
      { name: 'existingTasks', category: 'tasks', items: tasks.map(task => task.title) },
      { name: 'knowledgeExcerpts', category: 'knowledge', items: excerpts },
    ];
  }
}
