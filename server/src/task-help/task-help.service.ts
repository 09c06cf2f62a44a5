import { Injectable } from '@nestjs/common';
import { AiConsentService, type ConsentScope } from '../ai/ai-consent.service.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { ApiError } from '../common/api-error.js';
import { truncateText } from '../common/text.js';
import { Database } from '../database/database.js';
import { DEFAULT_ESTIMATE_MIN } from '../domain/planning.js';
import { ProjectsRepository } from '../projects/projects.repository.js';
import type { Task } from '../tasks/tasks.dto.js';
import { TasksRepository } from '../tasks/tasks.repository.js';
import { TasksService } from '../tasks/tasks.service.js';
import {
  createNextStepResultSchema,
  type NextStepCandidate,
  nextStepUseCase,
} from './next-step.use-case.js';
import type { NextStep, NextStepRequest, TaskSteps } from './task-help.dto.js';
import { taskStepsUseCase } from './task-steps.use-case.js';

const MAX_PROMPT_NOTES_LENGTH = 2000;

/** Both methods return a proposal and change no record. */
@Injectable()
export class TaskHelpService {
  constructor(
    private readonly database: Database,
    private readonly aiGateway: AiGateway,
    private readonly consentService: AiConsentService,
    private readonly tasksService: TasksService,
    private readonly tasksRepository: TasksRepository,
    private readonly projectsRepository: ProjectsRepository,
  ) {}

  async proposeSteps(userId: string, taskId: string, signal: AbortSignal): Promise<TaskSteps> {
    const task = await this.tasksService.requireLiveTask(this.database, userId, taskId, 'editor');
    if (task.parentTaskId !== null) {
      throw new ApiError(
        'validation_failed',
        `taskId must be a top-level task, received subtask ${taskId}`,
      );
    }
    const [project] = task.projectId
      ? await this.projectsRepository.findByIds(this.database, [task.projectId])
      : [];
    const subtasks = await this.tasksRepository.findLiveSubtasks(this.database, taskId);
    return this.aiGateway.generateResult({
      userId,
      taskOwnerIds: [task.ownerId],
      categories: ['tasks'],
      useCase: taskStepsUseCase,
      input: {
        title: task.title,
        notes: task.notes ? truncateText(task.notes, MAX_PROMPT_NOTES_LENGTH) : undefined,
        projectTitle: project?.title,
      },
      optionalContext: [
        { name: 'existingSubtasks', category: 'tasks', items: subtasks.map(({ title }) => title) },
      ],
      signal,
    });
  }

  async chooseNextStep(
    userId: string,
    { taskIds, freeMin = null }: NextStepRequest,
    signal: AbortSignal,
  ): Promise<NextStep> {
    const consentScope: ConsentScope = { userId, categories: ['tasks'] };
    await this.consentService.requireConsent(this.database, consentScope);
    const tasks = await this.loadConsentedTasks(userId, taskIds);
    const candidates = tasks.map(buildCandidate);
    const refs = candidates.map(candidate => candidate.ref);
    const { ref, reason } = await this.aiGateway.generateResult({
      ...consentScope,
      taskOwnerIds: tasks.map(task => task.ownerId),
      useCase: { ...nextStepUseCase, resultSchema: createNextStepResultSchema(refs) },
      input: { freeMin, candidates },
      signal,
    });
    const chosenTask = tasks[refs.indexOf(ref)];
    if (!chosenTask) {
      throw new Error(`ref must be one of ${refs.join(', ')}, received ${ref}`);
    }
    return { taskId: chosenTask.id, reason };
  }

  private async loadConsentedTasks(userId: string, taskIds: string[]): Promise<Task[]> {
    const tasks: Task[] = [];
    for (const taskId of new Set(taskIds)) {
      tasks.push(await this.tasksService.requireLiveTask(this.database, userId, taskId, 'viewer'));
    }
    const consentedTasks = await this.consentService.filterByOwnerConsent(
      this.database,
      tasks,
      'tasks',
    );
    if (consentedTasks.length === 0) {
      throw new ApiError('ai_owner_consent_required', 'No owner of taskIds has consented to tasks');
    }
    return consentedTasks;
  }
}

function buildCandidate(
  { title, status, priority, dueDate, dueTime, estimateMin }: Task,
  index: number,
): NextStepCandidate {
  return {
    ref: `t${index + 1}`,
    title,
    status,
    priority,
    dueDate,
    dueTime,
    estimateMin: estimateMin ?? DEFAULT_ESTIMATE_MIN,
  };
}
