import type { SeedText } from './seed-client.js';

export const INTRO_CALL_TITLE: SeedText = ['Intro call', 'Вводный звонок', 'Llamada inicial'];
export const REVIEW_TITLE: SeedText = [
  'Portfolio review',
  'Разбор портфолио',
  'Revisión de portafolio',
];
export const STUDIO_VISIT_TITLE: SeedText = ['Studio visit', 'Визит в студию', 'Visita al estudio'];

export const DEMO_GUESTS: { name: SeedText; contact: string; minDayOffset: number }[] = [
  {
    name: ['Priya Nair', 'Полина Ершова', 'Lucía Navarro'],
    contact: 'hello@papermill.test',
    minDayOffset: 1,
  },
  {
    name: ['Tom Becker', 'Тимур Белов', 'Tomás Bernal'],
    contact: '+1 202 555 0143',
    minDayOffset: 3,
  },
];
