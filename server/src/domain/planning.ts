import { v5 as createNameUuid } from 'uuid';

/** Applies to a task without an estimate. */
export const DEFAULT_ESTIMATE_MIN = 30;
export const MAX_PLAN_TASK_COUNT = 100;
export const MAX_PLAN_INSTRUCTION_LENGTH = 500;

export const DAILY_PLAN_DEFAULTS = {
  blocks: [],
  constraints: { dayStart: null, dayEnd: null, breaks: [], tasks: [] },
};

const DAILY_PLAN_NAMESPACE = '3e6b1f80-47d2-4c59-a0b3-9d18c5e7f264';

/** Two devices that plan the same day offline write one record. */
export function getDailyPlanId(userId: string, date: string): string {
  return createNameUuid(`${userId}:${date}`, DAILY_PLAN_NAMESPACE);
}
