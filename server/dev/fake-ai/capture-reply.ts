import { en, es, ru } from 'chrono-node';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ModelDraft } from '../../src/captures/capture.use-case.js';
import { MAX_DRAFT_COUNT } from '../../src/captures/captures.dto.js';
import type { FakePrompt } from './fake-prompt.js';

type CapturePrompt = FakePrompt<{ text: string; projects?: string[] }>;

const CLAUSE_BOUNDARY = /(?:(?:[.;!?]|,(?! что))(?:\s+|$)|\n)(?:(?:and|и|y)\s)?|\s(?:and|и|y)\s/i;
const NOTE_PREFIX =
  /^(?:note|idea|запиши|записать|заметка|идея|anota|anotar|apunta|nota)[:,]?\s(?:(?:that|что|que)\s)?/i;
const EVENT_WORD =
  /lunch|dinner|meeting|appointment|обед|ужин|встреча|созвон|comida|almuerzo|cena|reunión|\bcita/i;
const URGENT_WORD = /urgent|important|срочно|важно/i;
const TRAILING_PREPOSITION = /\s(?:on|at|by|в|во|к|на|el|para)\s*$/i;

export function buildCaptureReply(prompt: CapturePrompt): { drafts: ModelDraft[] } {
  const { text } = prompt.data;
  const clauses = text.split(CLAUSE_BOUNDARY).filter(clause => clause.trim() !== '');
  return {
    drafts: (clauses.length > 0 ? clauses : [text])
      .slice(0, MAX_DRAFT_COUNT)
      .map(clause => buildDraft(clause.trim(), prompt)),
  };
}

function buildDraft(clause: string, { data, locale, today, time }: CapturePrompt): ModelDraft {
  const isNote = NOTE_PREFIX.test(clause);
  const [match] = isNote
    ? []
    : { en, es, ru }[locale].parse(clause, parseISO(`${today}T${time}`), { forwardDate: true });
  const remainingText = match
    ? `${clause.slice(0, match.index).replace(TRAILING_PREPOSITION, '')} ${clause.slice(match.index + match.text.length)}`
    : clause.replace(NOTE_PREFIX, '');
  const title = remainingText.replace(/\s+/g, ' ').trim() || clause;
  const actionType = match && EVENT_WORD.test(clause) ? 'event' : 'task';
  return {
    type: isNote ? 'note' : actionType,
    title: title.charAt(0).toUpperCase() + title.slice(1),
    notes: null,
    dueDate: match ? lightFormat(match.date(), 'yyyy-MM-dd') : null,
    dueTime: match?.start.isCertain('hour') ? lightFormat(match.date(), 'HH:mm') : null,
    repeatRule: null,
    estimateMin: null,
    priority: URGENT_WORD.test(clause) ? 3 : 0,
    project:
      data.projects?.find(project => clause.toLowerCase().includes(project.toLowerCase())) ?? null,
  };
}
