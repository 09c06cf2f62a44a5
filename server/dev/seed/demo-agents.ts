import type { SeedText } from './seed-client.js';

export interface DemoRun {
  taskTitle: SeedText;
  query: SeedText;
  /** The page of the venue's contract that the run read. */
  page: number;
  outcome: { question: SeedText } | { text: SeedText; subtasks: SeedText[] };
}

export const RESEARCHER_AGENT: Record<'name' | 'instructions', SeedText> = {
  name: ['Researcher', 'Исследователь', 'Investigador'],
  instructions: [
    'Compare options from my files and always name your sources.',
    'Сравнивай варианты по моим файлам и всегда указывай источники.',
    'Compara opciones a partir de mis archivos y cita siempre las fuentes.',
  ],
};

export const DEMO_RUNS: DemoRun[] = [
  {
    taskTitle: [
      'Find the cancellation terms',
      'Найти условия отмены',
      'Buscar las condiciones de cancelación',
    ],
    query: ['cancellation deposit', 'отмена залог', 'cancelación depósito'],
    page: 4,
    outcome: {
      text: [
        'You get the whole deposit of 600 back if you cancel at least 30 days before the workshop, and half of it until 14 days before. The contract names no refund after that.',
        'Залог 600 вернут полностью при отмене за 30 дней до семинара и наполовину — за 14 дней. О возврате при более поздней отмене в договоре не сказано.',
        'Recuperas todo el depósito de 600 si cancelas con 30 días de antelación, y la mitad hasta 14 días antes. El contrato no prevé reembolsos después.',
      ],
      subtasks: [
        [
          'Add both deadlines to the calendar',
          'Внести оба срока в календарь',
          'Anotar los dos plazos en el calendario',
        ],
        [
          'Ask whether the date can be moved',
          'Узнать, можно ли перенести дату',
          'Preguntar si se puede cambiar la fecha',
        ],
      ],
    },
  },
  {
    taskTitle: [
      'Compare the catering menus',
      'Сравнить меню кейтеринга',
      'Comparar los menús del catering',
    ],
    query: ['catering prices', 'цены на кейтеринг', 'precios del catering'],
    page: 5,
    outcome: {
      question: [
        'The vegetarian lunch costs 4 more per guest. How many guests need one?',
        'Вегетарианский обед дороже на 4 за гостя. Скольким гостям он нужен?',
        'La comida vegetariana cuesta 4 más por persona. ¿Cuántas personas la necesitan?',
      ],
    },
  },
];
