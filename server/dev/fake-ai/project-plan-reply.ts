import { en, es, ru } from 'chrono-node';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ProjectPlanResult } from '../../src/project-plans/project-plan.use-case.js';
import type { FakePrompt } from './fake-prompt.js';
import { GENERAL_TASKS, TOPIC_TEMPLATES } from './project-plan-templates.js';

const DEFAULT_DAY_COUNT = 42;
const MAX_TITLE_WORD_COUNT = 7;
const PRIORITIES = [3, 2, 2, 1, 0, 0];
const ESTIMATES_MIN = [30, 90, 60, 240, 60, 45];
const CLAUSE_BOUNDARY =
  /[,.;:!?\n]|\s(?:for|by|before|until|with|для|к|до|para|antes de|con)(?:\s|$)/i;

export function buildProjectPlanReply({
  data,
  locale,
  today,
}: FakePrompt<{ goal: string; existingTasks?: string[] }>): ProjectPlanResult {
  const deadlineMatch = { en, es, ru }[locale]
    .parse(data.goal, parseISO(today), { forwardDate: true })
    .at(-1);
  const deadline = deadlineMatch?.date();
  const dayCount = deadline
    ? Math.max(differenceInCalendarDays(deadline, parseISO(today)), 0)
    : DEFAULT_DAY_COUNT;
  const title =
    buildTitle(data.goal.replace(deadlineMatch?.text ?? '', '')) ||
    buildTitle(data.goal) ||
    data.goal;
  const templates =
    TOPIC_TEMPLATES.find(template => template.goalPattern.test(data.goal))?.tasks ?? GENERAL_TASKS;
  const tasks = templates[locale].map(([titleTemplate, ...subtasks], index, allTemplates) => ({
    title: titleTemplate.replace('{topic}', () => title),
    dayOffset: Math.round((dayCount * index) / (allTemplates.length - 1)),
    priority: PRIORITIES[index] ?? 0,
    estimateMin: ESTIMATES_MIN[index] ?? 30,
    subtasks,
  }));
  const newTasks = tasks.filter(task => !data.existingTasks?.includes(task.title));
  return {
    title,
    deadline: deadline ? formatISO(deadline, { representation: 'date' }) : null,
    tasks: newTasks.length > 0 ? newTasks : tasks,
  };
}

function buildTitle(goal: string): string {
  const [firstClause = ''] = goal
    .replace(/^\s*(I want to|I need to|я хочу|хочу|quiero|necesito)\s/i, '')
    .split(CLAUSE_BOUNDARY);
  const title = firstClause.trim().split(/\s+/).slice(0, MAX_TITLE_WORD_COUNT).join(' ');
  return title.charAt(0).toUpperCase() + title.slice(1);
}
