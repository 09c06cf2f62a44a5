import type {
  AgentAction,
  AgentStepInput,
  HistorySource,
} from '../../src/agents/agent-step.use-case.js';
import type { Locale } from '../../src/common/schemas.js';
import { truncateText } from '../../src/common/text.js';
import type { FakePrompt } from './fake-prompt.js';

const MAX_QUOTE_LENGTH = 300;

const PHRASES = {
  en: {
    question: 'What matters most here: the price, the timing or something else?',
    sourceIntro: 'The closest match in your files says:',
    noSource: 'I found nothing about this in the attached knowledge bases.',
    replyIntro: 'Before you decide, check it against your priority:',
    subtasks: ['Confirm the details in writing', 'Set a date for the decision'],
  },
  ru: {
    question: 'Что здесь важнее всего: цена, сроки или что-то ещё?',
    sourceIntro: 'Вот что ближе всего к теме в ваших файлах:',
    noSource: 'В прикреплённых базах знаний об этом ничего не нашлось.',
    replyIntro: 'Перед решением сверьтесь со своим приоритетом:',
    subtasks: ['Подтвердить условия письменно', 'Назначить дату решения'],
  },
  es: {
    question: '¿Qué es lo más importante: el precio, los plazos u otra cosa?',
    sourceIntro: 'Lo más relacionado en tus archivos dice:',
    noSource: 'No he encontrado nada sobre esto en las bases de conocimiento adjuntas.',
    replyIntro: 'Antes de decidir, ten en cuenta tu prioridad:',
    subtasks: ['Confirmar los detalles por escrito', 'Fijar una fecha para decidir'],
  },
};

/** Searches for the task's title, reads the best match, asks one question and finishes. */
export function buildAgentStepReply({ data, locale }: FakePrompt<AgentStepInput>): AgentAction {
  const [search, read, reply] = ['search', 'read', 'reply'].map(action =>
    data.history.findLast(entry => entry.action === action),
  );
  const bestMatch = search?.sources?.[0];
  if (data.hasKnowledge && !search && !read) {
    return buildAction('search', data.task.title || data.instructions);
  }
  if (bestMatch && !read) {
    return buildAction('read', bestMatch.reference);
  }
  return reply
    ? buildFinishAction(locale, reply.text, read?.sources?.[0])
    : buildAction('ask', PHRASES[locale].question);
}

function buildAction(action: AgentAction['action'], text: string): AgentAction {
  return { action, text, citations: [], subtasks: [] };
}

function buildFinishAction(locale: Locale, reply: string, source?: HistorySource): AgentAction {
  const { sourceIntro, noSource, replyIntro, subtasks } = PHRASES[locale];
  const quote = source && truncateText(source.text.replaceAll(/\s+/g, ' '), MAX_QUOTE_LENGTH);
  const finding = quote ? `${sourceIntro} ${quote}` : noSource;
  return {
    action: 'finish',
    text: `${finding}\n\n${replyIntro} ${reply}`,
    citations: source ? [source.reference] : [],
    subtasks,
  };
}
