import type {
  DailyPlanInput,
  DailyPlanResult,
  PromptTask,
} from '../../src/daily-plans/daily-plan.use-case.js';
import { formatMinuteOfDay, toTimeRange } from '../../src/domain/day-intervals.js';
import type { FakePrompt } from './fake-prompt.js';
import { WRITING_PATTERN } from './task-steps-reply.js';

type ResultTask = DailyPlanResult['tasks'][number];

const OPTIONAL_TASK_COUNT = 3;
const STEM_LENGTH = 4;
const LUNCH_START_MINUTE = 13 * 60;
const LAST_MINUTE = 23 * 60 + 59;
/** Without "am", an earlier hour means the afternoon. */
const FIRST_MORNING_HOUR = 8;

const CLAUSE_BOUNDARY = /[,;.!\n]|\s(?:and|и|y)\s/;
const PATTERNS = {
  afternoon: /after lunch|afternoon|после обеда|por la tarde|después de comer/,
  break: /lunch|break|free|обед|перерыв|свобод|comida|comer|almuerzo|descanso|libre/,
  dayEnd: /leav|finish|stop|ухо[жд]|уйд|уйти|заканч|законч|me voy|salgo|termino|acabo/,
  dayStart: /start|begin|начин|начн|empiez/,
  first: /first|сначала|сперва|перв|primero/,
  last: /last|в конце|последн|al final|últim/,
  skip: /skip|drop|remove|without|убер|убра|без |пропус|quita|sin /,
};
/** Indexed by the hour minus one. */
const HOUR_WORDS = [
  'one час una',
  'two два двух dos',
  'three три трёх tres',
  'four четыре четырёх cuatro',
  'five пять пяти cinco',
  'six шесть шести seis',
  'seven семь семи siete',
  'eight восемь восьми ocho',
  'nine девять девяти nueve',
  'ten десять десяти diez',
  'eleven одиннадцать одиннадцати once',
  'twelve noon двенадцать двенадцати doce',
].map(words => words.split(' '));

/** Keeps the given order, and applies each clause of the instruction that it recognizes. */
export function buildDailyPlanReply({
  data: { tasks = [], instruction = '' },
}: FakePrompt<DailyPlanInput>): DailyPlanResult {
  const requiredTasks = tasks.filter(task => task.isRequired);
  const plannedTasks =
    requiredTasks.length > 0 ? requiredTasks : tasks.slice(0, OPTIONAL_TASK_COUNT);
  const reply: DailyPlanResult = {
    dayStart: null,
    dayEnd: null,
    addedBreaks: [],
    removedBreakRefs: [],
    tasks: plannedTasks.map(task => buildResultTask(task.ref)),
  };
  for (const clause of instruction.toLowerCase().split(CLAUSE_BOUNDARY)) {
    const task = findMentionedTask(clause, tasks);
    if (task) {
      reply.tasks = applyTaskClause(clause, task.ref, reply.tasks);
    } else {
      applyDayClause(clause, reply);
    }
  }
  return reply;
}

function buildResultTask(ref: string): ResultTask {
  return { ref, notBefore: null, durationMin: null, isSkipped: null };
}

function applyDayClause(clause: string, reply: DailyPlanResult): void {
  const [minute, secondMinute = 0] = parseMinutes(clause);
  if (PATTERNS.break.test(clause)) {
    const start = minute ?? LUNCH_START_MINUTE;
    const end = secondMinute > start ? secondMinute : Math.min(start + 60, LAST_MINUTE);
    reply.addedBreaks.push(toTimeRange({ start, end }));
  } else if (minute !== undefined && PATTERNS.dayEnd.test(clause)) {
    reply.dayEnd = formatMinuteOfDay(minute);
  } else if (minute !== undefined && PATTERNS.dayStart.test(clause)) {
    reply.dayStart = formatMinuteOfDay(minute);
  }
}

function applyTaskClause(clause: string, ref: string, tasks: ResultTask[]): ResultTask[] {
  const otherTasks = tasks.filter(other => other.ref !== ref);
  const task = {
    ...buildResultTask(ref),
    notBefore: '00:00',
    isSkipped: PATTERNS.skip.test(clause),
  };
  if (PATTERNS.first.test(clause)) {
    return [task, ...otherTasks];
  }
  const [minute = 0] = PATTERNS.afternoon.test(clause)
    ? [LUNCH_START_MINUTE + 60]
    : parseMinutes(clause);
  return [...otherTasks, { ...task, notBefore: formatMinuteOfDay(minute) }];
}

function findMentionedTask(clause: string, tasks: PromptTask[]): PromptTask | undefined {
  const stems = (clause.match(/\p{L}+/gu) ?? [])
    .filter(word => word.length >= STEM_LENGTH && parseMinutes(word).length === 0)
    .filter(word => !Object.values(PATTERNS).some(pattern => pattern.test(word)))
    .map(word => word.slice(0, STEM_LENGTH));
  return tasks.find(
    ({ title }) =>
      stems.some(stem => ` ${title.toLowerCase()}`.includes(` ${stem}`)) ||
      (WRITING_PATTERN.test(clause) && WRITING_PATTERN.test(title)),
  );
}

/** The times in `text`, as minutes of the day. */
function parseMinutes(text: string): number[] {
  const matches = text.matchAll(/(\d{1,2})(?::([0-5]\d))?\s?(am|pm)?|\p{L}+/gu);
  return [...matches].flatMap(([word, digits, minutes = '0', meridiem]) => {
    const hour = digits ? Number(digits) : HOUR_WORDS.findIndex(words => words.includes(word)) + 1;
    const isAfternoon = meridiem ? meridiem === 'pm' && hour < 12 : hour < FIRST_MORNING_HOUR;
    return hour > 0 && hour < 24 ? [(hour + (isAfternoon ? 12 : 0)) * 60 + Number(minutes)] : [];
  });
}
