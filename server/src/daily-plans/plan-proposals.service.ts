import { Injectable } from '@nestjs/common';
import type { User } from '../account/account.dto.js';
import { AiConsentService, type ConsentScope } from '../ai/ai-consent.service.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { addDaysToDate, getZonedDate } from '../common/zoned-time.js';
import { Database } from '../database/database.js';
import { findFreeInterval, toTimeRange } from '../domain/day-intervals.js';
import { DAILY_PLAN_DEFAULTS } from '../domain/planning.js';
import { resolveEventTime } from '../events/event-times.js';
import type { Event } from '../events/events.dto.js';
import { EventsRepository } from '../events/events.repository.js';
import { dailyPlanUseCase } from './daily-plan.use-case.js';
import type { PlanProposal, PlanProposalRequest } from './daily-plans.dto.js';
import { type DayAvailability, getDayAvailability, getEventInterval } from './day-availability.js';
import {
  buildPromptBreaks,
  buildPromptTasks,
  type PlanState,
  resolveModelResult,
} from './model-mapping.js';
import { PlanTasksRepository } from './plan-tasks.repository.js';
import { scheduleDay } from './schedule-day.js';

const MIN_USEFUL_GAP_MIN = 5;

@Injectable()
export class PlanProposalsService {
  constructor(
    private readonly database: Database,
    private readonly aiGateway: AiGateway,
    private readonly consentService: AiConsentService,
    private readonly eventsRepository: EventsRepository,
    private readonly planTasksRepository: PlanTasksRepository,
  ) {}

  /** Returns a proposal and saves nothing. */
  async proposePlan(
    userId: string,
    request: PlanProposalRequest,
    signal: AbortSignal,
  ): Promise<PlanProposal> {
    const consentScope: ConsentScope = { userId, categories: ['tasks'] };
    const user = await this.consentService.requireConsent(this.database, consentScope);
    const date = request.date ?? getZonedDate(new Date(), user.tz);
    const state = await this.loadPlanState(userId, date, request);
    const events = await this.loadEvents(user, date);
    const emptyReason = getEmptyReason(state, getDayAvailability(user, events, date, new Date()));
    if (emptyReason) {
      return {
        date,
        blocks: [],
        constraints: state.constraints,
        unscheduledTaskIds: [],
        emptyReason,
      };
    }

    const promptEvents = events.map(event => ({
      title: event.title,
      ...toTimeRange(getEventInterval(event, date, user.tz)),
    }));
    const consentedTasks = state.candidates.filter(task => state.refsByTaskId.has(task.id));
    const result = await this.aiGateway.generateResult({
      ...consentScope,
      taskOwnerIds: consentedTasks.map(task => task.ownerId),
      useCase: dailyPlanUseCase,
      input: {
        date,
        workingHours: { start: user.workdayStart, end: user.workdayEnd },
        instruction: request.instruction,
        dayStart: state.constraints.dayStart,
        dayEnd: state.constraints.dayEnd,
        breaks: buildPromptBreaks(state),
      },
      optionalContext: [
        { name: 'events', category: 'calendar', items: promptEvents },
        { name: 'tasks', category: 'tasks', items: buildPromptTasks(state) },
      ],
      signal,
    });

    // The model can take minutes, during which time passes and a guest can book a slot.
    const latestEvents = await this.loadEvents(user, date);
    const availability = getDayAvailability(user, latestEvents, date, new Date());
    const { tasks, constraints } = resolveModelResult(result, state);
    return { date, constraints, emptyReason, ...scheduleDay(tasks, constraints, availability) };
  }

  private async loadPlanState(
    userId: string,
    date: string,
    { blocks = [], constraints = DAILY_PLAN_DEFAULTS.constraints }: PlanProposalRequest,
  ): Promise<PlanState> {
    const plannedTaskIds = blocks
      .toSorted((left, right) => left.start.localeCompare(right.start))
      .map(block => block.taskId);
    const tasks = await this.planTasksRepository.findCandidates(
      this.database,
      userId,
      date,
      plannedTaskIds,
    );
    const consentedTasks = await this.consentService.filterByOwnerConsent(
      this.database,
      tasks,
      'tasks',
    );
    const refsByTaskId = new Map(consentedTasks.map((task, index) => [task.id, `t${index + 1}`]));
    return { candidates: tasks, refsByTaskId, blocks, constraints };
  }

  private loadEvents({ id, tz }: User, date: string): Promise<Event[]> {
    return this.eventsRepository.findLiveInRange(this.database, id, {
      from: resolveEventTime(date, tz),
      to: resolveEventTime(addDaysToDate(date, 1), tz),
      timeZone: tz,
    });
  }
}

function getEmptyReason(
  { candidates }: PlanState,
  { bounds, busyIntervals }: DayAvailability,
): PlanProposal['emptyReason'] {
  if (!findFreeInterval(bounds, [], MIN_USEFUL_GAP_MIN)) {
    return 'day_over';
  }
  if (!findFreeInterval(bounds, busyIntervals, MIN_USEFUL_GAP_MIN)) {
    return 'no_free_time';
  }
  return candidates.length === 0 ? 'no_tasks' : null;
}
