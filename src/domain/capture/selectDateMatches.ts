import type { DateMatch } from './createDateMatcher';
import type { DateFields } from './language';
import { LETTER } from './patterns';

type FieldGroups = (keyof DateFields)[][];

/** Two matches that state fields of the same group describe different dates. */
const EXCLUSIVE_FIELDS: FieldGroups = [
  ['dayOffset', 'day'],
  ['dayOffset', 'weekday'],
  ['dayOffset', 'weekOffset'],
  ['dayOffset', 'monthOffset', 'month'],
  ['offset'],
  ['hour'],
  ['frequency'],
  ['durationMin'],
];
/** "Friday, 15 May" is one date, but in "Friday report by 15 May" the weekday belongs to the title. */
const EXCLUSIVE_FIELDS_OF_SEPARATE_RUNS: FieldGroups = [
  ...EXCLUSIVE_FIELDS,
  ['weekday', 'day', 'dayOffset', 'offset'],
  ['weekOffset', 'day', 'offset'],
];

export function mergeDateFields(matches: DateMatch[]): DateFields {
  return Object.assign({}, ...matches.map(match => match.fields));
}

/**
 * Returns the matches that form one schedule, extended over their prepositions.
 * Of two dates the last wins, unless the text starts with a word such as "Tomorrow".
 */
export function selectDateMatches(
  text: string,
  matches: DateMatch[],
  preposition: string,
): DateMatch[] {
  const extendedMatches = includePrepositions(text, matches, preposition).filter(
    ({ fields }) => Object.keys(fields).length > 0,
  );
  const runs = groupAdjacentMatches(text, extendedMatches).filter(
    run => run.length > 1 || run.every(match => !match.isAmbiguous || isWholeText(text, match)),
  );
  const leadingRun = runs.find(([match]) => match?.start === 0 && 'dayOffset' in match.fields);
  return runs
    .filter(run => run !== leadingRun)
    .reduceRight(
      (selected, run) =>
        hasConflict(run, selected, EXCLUSIVE_FIELDS_OF_SEPARATE_RUNS)
          ? selected
          : [...run, ...selected],
      leadingRun ?? [],
    );
}

function includePrepositions(text: string, matches: DateMatch[], preposition: string): DateMatch[] {
  const pattern = new RegExp(`(?<![^ (])(?:(?:${preposition}) ){1,3}$`);
  return matches.map((match, index) => {
    const precedingText = text.slice(matches[index - 1]?.end ?? 0, match.start);
    return { ...match, start: match.start - (pattern.exec(precedingText)?.[0].length ?? 0) };
  });
}

function groupAdjacentMatches(text: string, matches: DateMatch[]): DateMatch[][] {
  const runs: DateMatch[][] = [];
  for (const match of matches) {
    const run = runs.at(-1) ?? [];
    const previous = run.at(-1);
    const isAdjacent = previous && /^[ ,.]*$/.test(text.slice(previous.end, match.start));
    if (isAdjacent && !hasConflict(run, [match], EXCLUSIVE_FIELDS)) {
      run.push(match);
    } else {
      runs.push([match]);
    }
  }
  return runs;
}

function hasConflict(left: DateMatch[], right: DateMatch[], groups: FieldGroups): boolean {
  const sides = [mergeDateFields(left), mergeDateFields(right)];
  return groups.some(names => sides.every(fields => names.some(name => name in fields)));
}

function isWholeText(text: string, { start, end }: DateMatch): boolean {
  return !new RegExp(LETTER).test(text.slice(0, start) + text.slice(end));
}
