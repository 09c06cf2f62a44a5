import type { DemoProject } from './demo-projects.js';
import type { SeedText } from './seed-client.js';

export const STUDIO_PROJECT: DemoProject = {
  title: ['Studio move', 'Переезд студии', 'Mudanza del estudio'],
  goal: [
    'Working from the new studio by the end of next month.',
    'К концу следующего месяца работаем в новой студии.',
    'Trabajar desde el nuevo estudio a finales del mes que viene.',
  ],
  color: 'violet',
  createdDayOffset: -4,
  tasks: [
    {
      title: ['Sign the lease', 'Подписать договор аренды', 'Firmar el contrato de alquiler'],
      completedDayOffset: -3,
    },
    {
      title: ['Book the movers', 'Заказать грузчиков', 'Contratar la mudanza'],
      dueDayOffset: 3,
      priority: 2,
    },
    {
      title: ['Transfer the internet line', 'Перенести интернет', 'Trasladar la línea de internet'],
      dueDayOffset: 9,
    },
    {
      title: [
        'Pack the print archive',
        'Упаковать архив оттисков',
        'Embalar el archivo de láminas',
      ],
    },
  ],
};

export const PRICE_LIST_NOTE: {
  title: SeedText;
  blocks: { type: 'heading' | 'paragraph' | 'checklist'; text: SeedText; checked?: boolean }[];
} = {
  title: ['Print price list', 'Цены на печать', 'Tarifas de impresión'],
  blocks: [
    {
      type: 'paragraph',
      text: [
        'A3 posters are 14 each, or 11 from twenty copies. Allow five working days.',
        'Плакат A3 стоит 14, от двадцати штук — 11. Срок — пять рабочих дней.',
        'Los carteles A3 cuestan 14, u 11 a partir de veinte copias. Plazo: cinco días laborables.',
      ],
    },
    { type: 'heading', text: ['Before you order', 'Перед заказом', 'Antes de encargar'] },
    {
      type: 'checklist',
      text: ['Add a 3 mm bleed', 'Добавить вылеты 3 мм', 'Añadir 3 mm de sangrado'],
      checked: true,
    },
    {
      type: 'checklist',
      text: ['Approve the proof', 'Утвердить цветопробу', 'Aprobar la prueba de color'],
      checked: false,
    },
  ],
};
