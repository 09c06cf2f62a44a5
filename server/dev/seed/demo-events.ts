import type { SeedText } from './seed-client.js';
import type { DemoProjectIds } from './seed-projects.js';

/** A day offset from today and, unless the event is all-day, a wall-clock time. */
export type DemoEventTime = [dayOffset: number, time?: string];

interface DemoEvent {
  title: SeedText;
  start: DemoEventTime;
  end: DemoEventTime;
  location?: SeedText;
  notes?: SeedText;
  project?: keyof DemoProjectIds;
  reminderMin?: number;
  isBusy?: boolean;
}

export const DESIGN_REVIEW_EVENT: DemoEvent = {
  title: ['Design review', 'Разбор дизайна', 'Revisión de diseño'],
  start: [0, '10:30'],
  end: [0, '11:30'],
  location: ['Studio', 'Студия', 'Estudio'],
  notes: [
    'Go through the home page and both pricing layouts.',
    'Обсудить главную и оба макета страницы с ценами.',
    'Repasar la portada y los dos diseños de precios.',
  ],
  project: 'website',
  reminderMin: 10,
};

const LUNCH: SeedText = ['Lunch', 'Обед', 'Comida'];
const TEAM_SYNC: SeedText = ['Team sync', 'Созвон', 'Equipo'];
const LONG_RUN: SeedText = ['Long run', 'Кросс', 'Tirada larga'];

export const DEMO_EVENTS: DemoEvent[] = [
  { title: TEAM_SYNC, start: [-5, '09:00'], end: [-5, '10:00'], project: 'website' },
  {
    title: ['Photo shoot', 'Съёмка', 'Sesión de fotos'],
    start: [-4, '10:00'],
    end: [-4, '13:00'],
    project: 'website',
  },
  { title: LONG_RUN, start: [-3, '08:30'], end: [-3, '10:00'], project: 'marathon' },
  { title: LUNCH, start: [-2, '13:00'], end: [-2, '14:00'] },
  {
    title: ['Print fair', 'Ярмарка', 'Feria gráfica'],
    start: [-2],
    end: [0],
    isBusy: false,
  },
  { title: TEAM_SYNC, start: [-1, '11:00'], end: [-1, '12:00'], project: 'website' },
  {
    title: ['Studio delivery', 'Доставка', 'Entrega'],
    start: [-1, '11:30'],
    end: [-1, '12:45'],
    isBusy: false,
  },
  DESIGN_REVIEW_EVENT,
  { title: LUNCH, start: [0, '13:00'], end: [0, '14:00'] },
  {
    title: ['Venue visit', 'Осмотр зала', 'Visita al local'],
    start: [1, '15:00'],
    end: [1, '17:00'],
    project: 'workshop',
    reminderMin: 120,
  },
  { title: TEAM_SYNC, start: [2, '09:00'], end: [2, '10:00'], project: 'website' },
  {
    title: ['Dentist', 'Врач', 'Dentista'],
    start: [3, '08:30'],
    end: [3, '09:30'],
    reminderMin: 60,
  },
  { title: LONG_RUN, start: [4, '08:30'], end: [4, '10:00'], project: 'marathon' },
  {
    title: ['Night train', 'Ночной поезд', 'Tren de noche'],
    start: [5, '22:00'],
    end: [6, '07:30'],
  },
];
