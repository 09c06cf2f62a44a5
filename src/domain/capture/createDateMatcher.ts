import { Chrono, type Parser, ParsingResult, type Refiner } from 'chrono-node/en';
import type { CaptureLanguage, DateFields, DateRule } from './language';
import type { TextRange } from './normalizeText';
import { MATCH_END, MATCH_START } from './patterns';
import { readDateFields } from './readDateFields';

export interface DateMatch extends TextRange {
  fields: DateFields;
  isAmbiguous: boolean;
}

/** A result with the fields that chrono-node's components cannot hold, such as a repeat. */
class FieldsResult extends ParsingResult {
  constructor(
    { reference, index, text }: ParsingResult,
    readonly fields: DateFields,
    readonly isAmbiguous: boolean,
  ) {
    super(reference, index, text);
  }
}

const START_PATTERN = new RegExp(MATCH_START, 'y');
const END_PATTERN = new RegExp(MATCH_END, 'y');

const getEnd = ({ index, text }: ParsingResult): number => index + text.length;

function matchesAt(stickyPattern: RegExp, text: string, index: number): boolean {
  stickyPattern.lastIndex = index;
  return stickyPattern.test(text);
}

/** Returns a function that finds the date words of normalized text, in order and without overlaps. */
export function createDateMatcher(
  language: CaptureLanguage,
): (text: string, now: Date) => DateMatch[] {
  const chrono = new Chrono({
    parsers: [
      ...language.rules.map(rule => createParser(rule, language)),
      ...language.builtInParsers,
    ],
    refiners: [createBuiltInResultRefiner(language), overlapRefiner],
  });
  return (text, now) =>
    chrono
      .parse(text, now)
      .filter(result => result instanceof FieldsResult)
      .map(result => ({
        start: result.index,
        end: getEnd(result),
        fields: result.fields,
        isAmbiguous: result.isAmbiguous,
      }));
}

function createParser(rule: DateRule, { vocabulary }: CaptureLanguage): Parser {
  const pattern = new RegExp(`${MATCH_START}(?:${rule.pattern})${MATCH_END}`);
  return {
    pattern: () => pattern,
    extract: (context, { 0: text, index = 0, groups = {} }) =>
      // chrono-node continues on a substring, where the lookbehind cannot see the preceding text.
      matchesAt(START_PATTERN, context.text, index)
        ? new FieldsResult(
            context.createParsingResult(index, text),
            { ...rule.fields, ...readDateFields(groups, vocabulary) },
            rule.isAmbiguous ?? false,
          )
        : null,
  };
}

/** Keeps the calendar dates of the built-in parsers. Their other results include "sun" and "for 2 hours". */
function createBuiltInResultRefiner({ phraseEnd }: CaptureLanguage): Refiner {
  const phraseEndPattern = new RegExp(phraseEnd, 'y');
  const convertResult = (result: ParsingResult, text: string): FieldsResult[] => {
    const isFraction =
      /^\d\/\d$/.test(result.text) && !matchesAt(phraseEndPattern, text, getEnd(result));
    const isNumericDate =
      /^\d{4}|^\d+[./-]\d+(?:$|[./-])/.test(result.text) &&
      result.start.isCertain('day') &&
      !result.tags().has('result/relativeDate') &&
      matchesAt(START_PATTERN, text, result.index) &&
      matchesAt(END_PATTERN, text, getEnd(result));
    return isNumericDate && !isFraction
      ? [new FieldsResult(result, readComponents(result), false)]
      : [];
  };
  return {
    refine: ({ text }, results) =>
      results.flatMap(result =>
        result instanceof FieldsResult ? result : convertResult(result, text),
      ),
  };
}

function readComponents({ start }: ParsingResult): DateFields {
  if (start.isCertain('hour')) {
    // An ISO instant can name another time zone.
    const date = start.date();
    return {
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
      is24Hour: true,
    };
  }
  const statedNames = (['year', 'month', 'day'] as const).filter(name => start.isCertain(name));
  return Object.fromEntries(statedNames.map(name => [name, start.get(name)]));
}

const overlapRefiner: Refiner = {
  refine: (_context, results) => {
    let previousEnd = 0;
    return results
      .sort((left, right) => left.index - right.index || right.text.length - left.text.length)
      .filter(result => {
        const isFree = result.index >= previousEnd;
        previousEnd = isFree ? getEnd(result) : previousEnd;
        return isFree;
      });
  },
};
