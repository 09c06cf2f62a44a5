import type { ProjectFields } from '../../src/projects/projects.dto.js';
import type { TaskFields } from '../../src/tasks/tasks.dto.js';
import type { SeedText } from './seed-client.js';

export interface DemoTask extends Partial<
  Pick<TaskFields, 'priority' | 'dueTime' | 'repeatRule' | 'estimateMin'>
> {
  title: SeedText;
  notes?: SeedText;
  dueDayOffset?: number;
  completedDayOffset?: number;
  subtasks?: DemoTask[];
}

export interface DemoProject extends Partial<Pick<ProjectFields, 'color' | 'status'>> {
  title: SeedText;
  goal: SeedText;
  createdDayOffset: number;
  tasks: DemoTask[];
}

export const DEMO_INBOX_TASKS: DemoTask[] = [
  {
    title: ['Spanish practice', 'Занятие по испанскому', 'Practicar inglés'],
    dueDayOffset: 0,
    repeatRule: 'daily',
    estimateMin: 20,
  },
  {
    title: ['Order printer paper', 'Заказать бумагу', 'Pedir papel para la impresora'],
    dueDayOffset: 0,
    priority: 1,
  },
  {
    title: [
      'Send the quarterly invoices',
      'Выставить счета за квартал',
      'Enviar las facturas del trimestre',
    ],
    dueDayOffset: 4,
    priority: 2,
  },
  { title: ['Renew the passport', 'Поменять загранпаспорт', 'Renovar el pasaporte'] },
];

export const WEBSITE_PROJECT: DemoProject = {
  title: ['Website relaunch', 'Новый сайт', 'Nueva web'],
  goal: [
    'A faster site with clear pricing, live in six weeks.',
    'Быстрый сайт с понятными ценами через шесть недель.',
    'Una web más rápida y con precios claros en seis semanas.',
  ],
  color: 'blue',
  createdDayOffset: -6,
  tasks: [
    {
      title: [
        'Write the pricing page',
        'Написать страницу с ценами',
        'Redactar la página de precios',
      ],
      notes: [
        'Three tiers, yearly price first.',
        'Три тарифа, сначала цена за год.',
        'Tres planes, con el precio anual primero.',
      ],
      dueDayOffset: 0,
      dueTime: '17:00',
      priority: 2,
      estimateMin: 90,
      subtasks: [
        {
          title: [
            'List what each tier includes',
            'Расписать состав тарифов',
            'Detallar qué incluye cada plan',
          ],
          completedDayOffset: -1,
        },
        {
          title: [
            'Draft the comparison table',
            'Набросать таблицу сравнения',
            'Esbozar la tabla comparativa',
          ],
        },
        {
          title: [
            'Answer five common questions',
            'Ответить на пять частых вопросов',
            'Responder cinco dudas frecuentes',
          ],
        },
      ],
    },
    {
      title: ['Choose the hero photo', 'Выбрать главное фото', 'Elegir la foto de portada'],
      dueDayOffset: 1,
      priority: 2,
    },
    {
      title: ['Set up redirects', 'Настроить редиректы', 'Configurar las redirecciones'],
      dueDayOffset: 10,
      priority: 1,
      estimateMin: 45,
    },
    {
      title: ['Agree the site map', 'Согласовать карту сайта', 'Acordar el mapa del sitio'],
      completedDayOffset: -5,
    },
    {
      title: ['Collect client quotes', 'Собрать отзывы клиентов', 'Reunir opiniones de clientes'],
      completedDayOffset: -3,
    },
    {
      title: ['Pick the typefaces', 'Подобрать шрифты', 'Elegir las tipografías'],
      completedDayOffset: -2,
    },
    {
      title: ['Write the home page', 'Написать текст для главной', 'Redactar la página de inicio'],
      completedDayOffset: -1,
    },
  ],
};

export const WORKSHOP_PROJECT: DemoProject = {
  title: ['Spring workshop', 'Весенний семинар', 'Taller de primavera'],
  goal: [
    'A two-day printmaking workshop for twelve people.',
    'Двухдневный семинар по гравюре на двенадцать человек.',
    'Un taller de grabado de dos días para doce personas.',
  ],
  color: 'amber',
  createdDayOffset: -5,
  tasks: [
    {
      title: ['Send the venue deposit', 'Внести залог за зал', 'Pagar el depósito del local'],
      dueDayOffset: -1,
      priority: 3,
      estimateMin: 15,
    },
    {
      title: ['Publish the sign-up page', 'Открыть запись', 'Publicar la página de inscripción'],
      dueDayOffset: 3,
      priority: 2,
      estimateMin: 180,
    },
    {
      title: [
        'Write the two-day outline',
        'Составить план на два дня',
        'Preparar el guion de los dos días',
      ],
      dueDayOffset: 12,
      estimateMin: 240,
    },
    {
      title: ['Order paper and ink', 'Заказать бумагу и краску', 'Pedir papel y tinta'],
      dueDayOffset: 20,
      estimateMin: 60,
    },
    {
      title: [
        'Set the budget and price',
        'Определить бюджет и цену',
        'Fijar el presupuesto y el precio',
      ],
      completedDayOffset: -4,
    },
    {
      title: ['Confirm the photographer', 'Договориться с фотографом', 'Confirmar al fotógrafo'],
      dueDayOffset: 0,
      completedDayOffset: 0,
    },
  ],
};

export const MARATHON_PROJECT: DemoProject = {
  title: ['Half marathon', 'Полумарафон', 'Media maratón'],
  goal: [
    'Finish in under two hours.',
    'Пробежать быстрее двух часов.',
    'Terminar en menos de dos horas.',
  ],
  color: 'green',
  createdDayOffset: -20,
  tasks: [
    {
      title: [
        'Choose a training plan',
        'Выбрать план тренировок',
        'Elegir un plan de entrenamiento',
      ],
      estimateMin: 20,
    },
    { title: ['Buy running shoes', 'Купить кроссовки', 'Comprar zapatillas'], estimateMin: 60 },
    {
      title: [
        'Run 10 km without stopping',
        'Пробежать 10 км без остановок',
        'Correr 10 km sin parar',
      ],
      estimateMin: 75,
    },
    {
      title: ['Register for the race', 'Зарегистрироваться на забег', 'Inscribirse en la carrera'],
      completedDayOffset: -9,
    },
  ],
};

export const ARCHIVED_PROJECT: DemoProject = {
  title: ['Tax return', 'Налоговая декларация', 'Declaración de la renta'],
  goal: ['File before the deadline.', 'Подать вовремя.', 'Presentarla dentro de plazo.'],
  color: 'gray',
  status: 'archived',
  createdDayOffset: -28,
  tasks: [
    {
      title: [
        'Send receipts to the accountant',
        'Отправить чеки бухгалтеру',
        'Enviar los recibos a la gestoría',
      ],
      completedDayOffset: -21,
    },
  ],
};
