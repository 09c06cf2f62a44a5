import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import type { Locale } from '../../api/types';
import { EMPTY_SCHEDULE } from '../tasks/schedule';
import { createDateMatcher, type DateMatch } from './createDateMatcher';
import {
  type CaptureProject,
  escapePattern,
  findPriorityMarker,
  findProjectMarker,
} from './findMarkers';
import { inferDayPart } from './inferDayPart';
import type { CaptureLanguage } from './language';
import { dayFirstEnglish, english } from './languages/english';
import { russian } from './languages/russian';
import { spanish } from './languages/spanish';
import { foldText, normalizeText } from './normalizeText';
import { raw, WORD_END } from './patterns';
import { joinPhrases, type Phrase, type PhraseKind, removePhrases } from './phrases';
import { type CapturedSchedule, resolveSchedule } from './resolveSchedule';
import { mergeDateFields, selectDateMatches } from './selectDateMatches';

interface CaptureOptions {
  locale: Locale;
  now: Date;
  projects?: CaptureProject[];
  /** English reads 3/4 as March 4 in the US, which is the default, and as 3 April elsewhere. */
  country?: string;
  /** A future day that a time or a repeat without a date starts on, such as the day open in Calendar. */
  defaultDate?: string | null;
  /** Phrases that the user returned to the title. */
  ignoredPhrases?: string[];
}

/** A field that the text does not state is null. */
interface ParsedCapture extends CapturedSchedule {
  title: string;
  projectId: string | null;
  priority: number | null;
  phrases: Phrase[];
}

const LANGUAGES: Record<Locale, CaptureLanguage> = { en: english, ru: russian, es: spanish };
const ADDRESS_PATTERN = raw`(?:https?://|www\.)\S+|(?<!\S)\S+@\S+\.[a-z]\S+`;
const QUOTATION_PATTERN = raw`(?<!\S)"[^"]*"|“[^”]*”|«[^»]*»`;
const LAST_SUPPORTED_DATE = '2999-12-31';

/** Filled on first use, so that only the user's language is compiled. */
const dateMatchers = new Map<CaptureLanguage, ReturnType<typeof createDateMatcher>>();

/** Reads dates, repeats, durations, `#project` and `!priority` from the part of `text` that fits a title. */
export function parseCaptureText(
  text: string,
  { locale, now, projects = [], country = 'US', defaultDate, ignoredPhrases = [] }: CaptureOptions,
): ParsedCapture {
  const language = locale === 'en' && country !== 'US' ? dayFirstEnglish : LANGUAGES[locale];
  const [firstLine = ''] = /^\s*.*/.exec(text.slice(0, MAX_TITLE_LENGTH)) ?? [];
  const ignoredPatterns = ignoredPhrases.map(phrase => escapePattern(foldText(phrase)) + WORD_END);
  const foldedText = maskMatches(
    foldText(firstLine),
    [ADDRESS_PATTERN, ...ignoredPatterns].join('|'),
  );

  const project = findProjectMarker(foldedText, projects);
  const textWithoutProject = maskPhrase(foldedText, project?.phrase);
  const priority = findPriorityMarker(textWithoutProject, Object.values(LANGUAGES));
  const dateText = maskMatches(maskPhrase(textWithoutProject, priority?.phrase), QUOTATION_PATTERN);
  const dates = findSchedule(dateText, language, { now, defaultDate });
  const phrases = joinPhrases(
    text,
    [project?.phrase ?? [], priority?.phrase ?? [], dates.phrases].flat(),
  );
  return {
    title: removePhrases(text, phrases),
    ...dates.schedule,
    projectId: project?.value ?? null,
    priority: priority?.value ?? null,
    phrases,
  };
}

/** Text that no rule matches and that keeps the indexes of what follows. */
function buildMask(length: number): string {
  return '|'.repeat(length);
}

function maskMatches(text: string, pattern: string): string {
  return text.replace(new RegExp(pattern, 'g'), match => buildMask(match.length));
}

function maskPhrase(text: string, phrase: Phrase | undefined): string {
  return phrase
    ? text.slice(0, phrase.start) + buildMask(phrase.end - phrase.start) + text.slice(phrase.end)
    : text;
}

function findSchedule(
  foldedText: string,
  language: CaptureLanguage,
  { now, defaultDate }: Pick<CaptureOptions, 'now' | 'defaultDate'>,
): { schedule: CapturedSchedule; phrases: Phrase[] } {
  const findMatches = dateMatchers.get(language) ?? createDateMatcher(language);
  dateMatchers.set(language, findMatches);
  const { text, sourceIndexes } = normalizeText(foldedText, language.numberWords);
  const matches = selectDateMatches(text, findMatches(text, now), language.preposition);
  const fields = inferDayPart(mergeDateFields(matches), text, language.activities);
  const schedule = resolveSchedule(fields, now, defaultDate);
  if (!schedule || (schedule.dueDate ?? '') > LAST_SUPPORTED_DATE) {
    return { schedule: { ...EMPTY_SCHEDULE, estimateMin: null }, phrases: [] };
  }
  const phrases = matches.map(match => ({
    kind: getPhraseKind(match),
    start: sourceIndexes[match.start] ?? 0,
    end: sourceIndexes[match.end] ?? 0,
  }));
  return { schedule, phrases };
}

function getPhraseKind({ fields }: DateMatch): PhraseKind {
  if (fields.frequency) {
    return 'repeat';
  }
  return fields.durationMin === undefined ? 'due' : 'estimate';
}
