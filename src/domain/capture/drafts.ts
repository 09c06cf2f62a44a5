import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import type { Schemas } from '../../api/types';
import { addDaysToDate } from '../dates';
import { buildEventTimes, type EventTimes } from '../events/eventTimes';
import type { PhraseKind } from './phrases';

export type Capture = Schemas['Capture'];
/** Every type has a task's fields, so that changing the type loses nothing. */
export type CaptureDraft = Schemas['CaptureDraft'];
export type DraftFields = Omit<CaptureDraft, 'id'>;
export type DraftType = CaptureDraft['type'];

export const DRAFT_TYPES: DraftType[] = ['task', 'event', 'note'];

/** The fields that each type saves, in the order of their chips. */
export const FIELD_NAMES_BY_TYPE: Record<DraftType, PhraseKind[]> = {
  task: ['due', 'repeat', 'estimate', 'project', 'priority'],
  event: ['due', 'estimate', 'project'],
  note: ['project'],
};

/** The title ends at the first line break, or at the last word that fits. The rest becomes `notes`. */
export function splitTitle(text: string): Pick<DraftFields, 'title' | 'notes'> {
  const fittingText = `.{1,${MAX_TITLE_LENGTH}}`;
  // The second alternative cuts an overlong word, but never inside a surrogate pair.
  const [title = ''] =
    new RegExp(`^${fittingText}(?=\\s|$)|^${fittingText}(?![\\udc00-\\udfff])`).exec(text) ?? [];
  return { title: title.trim(), notes: text.slice(title.length).trim() || null };
}

export function isDraftBlank({ title, notes }: DraftFields): boolean {
  return `${title}${notes ?? ''}`.trim() === '';
}

/** A draft without a time is an all-day event. */
export function getDraftEventTimes(
  { dueDate, dueTime, estimateMin }: DraftFields,
  today: string,
): EventTimes {
  const date = dueDate ?? today;
  return dueTime === null
    ? { start: date, end: addDaysToDate(date, 1), isAllDay: true }
    : buildEventTimes(date, dueTime, estimateMin ?? undefined);
}
