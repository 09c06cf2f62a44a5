import type { NextStepInput, NextStepResult } from '../../src/task-help/next-step.use-case.js';
import type { FakePrompt } from './fake-prompt.js';

const REASONS = {
  overdue: {
    en: 'It is already late, and {minutes} minutes will get it off your mind.',
    ru: 'Срок уже прошёл, а нужно всего {minutes} мин — и можно о ней забыть.',
    es: 'Ya va con retraso y en {minutes} minutos te la quitas de encima.',
  },
  due: {
    en: 'Its deadline is the closest, and it takes about {minutes} minutes.',
    ru: 'У неё ближайший срок, а займёт она около {minutes} мин.',
    es: 'Es la que vence antes y lleva unos {minutes} minutos.',
  },
  undated: {
    en: 'Nothing here is urgent, so {minutes} minutes on this moves things forward.',
    ru: 'Срочного ничего нет, а за {minutes} мин дело заметно продвинется.',
    es: 'No hay nada urgente, así que con {minutes} minutos ya avanzas.',
  },
};

/** Chooses the candidate with the earliest due date. */
export function buildNextStepReply({
  data,
  locale,
  today,
}: FakePrompt<NextStepInput>): NextStepResult {
  const { ref, dueDate, estimateMin } = data.candidates.reduce((earliest, candidate) =>
    candidate.dueDate !== null &&
    (earliest.dueDate === null || candidate.dueDate < earliest.dueDate)
      ? candidate
      : earliest,
  );
  const reasons = dueDate === null ? REASONS.undated : REASONS[dueDate < today ? 'overdue' : 'due'];
  return { ref, reason: reasons[locale].replace('{minutes}', String(estimateMin)) };
}
