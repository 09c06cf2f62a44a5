import type { Locale } from '../../src/common/schemas.js';
import type { TaskSteps } from '../../src/task-help/task-help.dto.js';
import type { TaskStepsInput } from '../../src/task-help/task-steps.use-case.js';
import type { FakePrompt } from './fake-prompt.js';

type StepTemplates = Record<Locale, string[]>;

const MIN_STEP_COUNT = 3;

export const WRITING_PATTERN = /writ|draft|пис[аь]|пиш|текст|escri|redac/i;

const TOPIC_STEPS: [RegExp, StepTemplates][] = [
  [
    WRITING_PATTERN,
    {
      en: [
        'Open a blank page for “{title}”',
        'List the three points the reader needs',
        'Write a rough draft in 20 minutes',
        'Read it aloud and cut what drags',
      ],
      ru: [
        'Открыть чистый лист для задачи «{title}»',
        'Выписать три главные мысли',
        'Набросать черновик за 20 минут',
        'Прочитать вслух и убрать лишнее',
      ],
      es: [
        'Abrir una hoja en blanco para «{title}»',
        'Anotar las tres ideas principales',
        'Escribir un borrador en 20 minutos',
        'Leerlo en voz alta y recortar',
      ],
    },
  ],
  [
    /buy|order|book|купи|заказ|брон|compr|pedir|reserv/i,
    {
      en: [
        'Note what you need for “{title}”',
        'Set a price limit',
        'Compare three offers',
        'Pay and save the receipt',
      ],
      ru: [
        'Записать, что нужно для задачи «{title}»',
        'Определить бюджет',
        'Сравнить три предложения',
        'Оплатить и сохранить чек',
      ],
      es: [
        'Anotar qué necesitas para «{title}»',
        'Fijar un precio máximo',
        'Comparar tres ofertas',
        'Pagar y guardar el recibo',
      ],
    },
  ],
];

const GENERAL_STEPS: StepTemplates = {
  en: [
    'Describe the result of “{title}” in one line',
    'Gather what you need in one place',
    'Spend 10 minutes on the easiest part',
    'Note what is left to do',
  ],
  ru: [
    'Описать результат задачи «{title}» одной строкой',
    'Собрать всё нужное в одном месте',
    'Уделить 10 минут самой простой части',
    'Записать, что осталось сделать',
  ],
  es: [
    'Describir en una línea el resultado de «{title}»',
    'Reunir todo lo necesario',
    'Dedicar 10 minutos a la parte más fácil',
    'Anotar lo que queda por hacer',
  ],
};

const NOTES_STEP_PREFIXES = {
  en: 'Check against your note',
  ru: 'Свериться с заметкой',
  es: 'Comprobarlo con tu nota',
};

export function buildTaskStepsReply({
  data: { title, notes, existingSubtasks = [] },
  locale,
}: FakePrompt<TaskStepsInput & { existingSubtasks?: string[] }>): TaskSteps {
  const templates = TOPIC_STEPS.find(([pattern]) => pattern.test(title))?.[1] ?? GENERAL_STEPS;
  const steps = templates[locale].map(template => template.replace('{title}', () => title));
  const firstSentence = notes?.split(/[.!?\n]/)[0]?.trim();
  if (firstSentence) {
    steps.push(`${NOTES_STEP_PREFIXES[locale]}: ${firstSentence.toLowerCase()}`);
  }
  const newSteps = steps.filter(step => !existingSubtasks.includes(step));
  return { steps: newSteps.length >= MIN_STEP_COUNT ? newSteps : steps };
}
