import type { NoteBlock } from '../../src/notes/notes.dto.js';
import type { SeedText } from './seed-client.js';
import type { DemoProjectIds } from './seed-projects.js';

export interface DemoBlock extends Pick<NoteBlock, 'type' | 'checked'> {
  text?: SeedText;
  svg?: string;
}

interface DemoNote {
  title: SeedText;
  project?: keyof DemoProjectIds;
  editedDayOffset: number;
  blocks: DemoBlock[];
}

const FLOOR_PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1050" height="510" viewBox="0 0 350 170">
  <rect width="350" height="170" fill="#ebe7dc"/>
  <rect x="40" y="30" width="270" height="110" rx="4" fill="none" stroke="#8a7d66" stroke-width="3"/>
  <path d="M70 30h50M150 30h50M230 30h50" stroke="#9cc3dd" stroke-width="6"/>
  <g fill="#c9b896">
    <rect x="65" y="58" width="60" height="40" rx="6"/>
    <rect x="145" y="58" width="60" height="40" rx="6"/>
    <rect x="225" y="58" width="60" height="40" rx="6"/>
  </g>
  <path d="M72 110h46M152 110h46M232 110h46" stroke="#8a7d66" stroke-width="9" stroke-linecap="round" stroke-dasharray="0.1 15"/>
</svg>`;

export const WORKSHOP_NOTE: DemoNote = {
  title: ['Workshop outline', 'План семинара', 'Guion del taller'],
  project: 'workshop',
  editedDayOffset: 0,
  blocks: [
    {
      type: 'paragraph',
      text: [
        'Two mornings, twelve people. Everyone leaves with one finished print and a reading list.',
        'Два утра, двенадцать человек. Каждый уносит готовый оттиск и список книг.',
        'Dos mañanas, doce personas. Cada una se lleva un grabado y una lista de lecturas.',
      ],
    },
    { type: 'heading', text: ['Before the day', 'Сделать заранее', 'Antes del taller'] },
    {
      type: 'checklist',
      checked: true,
      text: ['Confirm the photographer', 'Договориться с фотографом', 'Confirmar al fotógrafo'],
    },
    {
      type: 'checklist',
      text: ['Cut the lino blocks', 'Нарезать линолеум', 'Cortar las planchas de linóleo'],
    },
    {
      type: 'checklist',
      text: ['Print the name badges', 'Напечатать бейджи', 'Imprimir las acreditaciones'],
    },
    { type: 'image', svg: FLOOR_PLAN_SVG },
    {
      type: 'paragraph',
      text: [
        'Tables face the windows for daylight.',
        'Столы ставим к окнам, ближе к свету.',
        'Las mesas miran a las ventanas, por la luz.',
      ],
    },
  ],
};

export const DEMO_NOTES: DemoNote[] = [
  WORKSHOP_NOTE,
  {
    title: ['Budget', 'Бюджет', 'Presupuesto'],
    project: 'workshop',
    editedDayOffset: -1,
    blocks: [
      {
        type: 'paragraph',
        text: [
          'Venue 1,800, of which 600 is the deposit. Catering about 38 a head.',
          'Зал — 1800, из них 600 — залог. Питание — около 38 на человека.',
          'Local: 1800, de los que 600 son el depósito. Comida: unos 38 por persona.',
        ],
      },
    ],
  },
  {
    title: ['Home page ideas', 'Идеи для главной', 'Ideas para la portada'],
    project: 'website',
    editedDayOffset: -3,
    blocks: [
      {
        type: 'paragraph',
        text: [
          'Lead with the work, not the story. One photo, one sentence, one button.',
          'Сначала работы, потом рассказ о себе. Одно фото, одна фраза, одна кнопка.',
          'Primero el trabajo, luego la historia. Una foto, una frase, un botón.',
        ],
      },
    ],
  },
  {
    title: ['Weekend packing list', 'Что взять на выходные', 'Maleta para el fin de semana'],
    editedDayOffset: -6,
    blocks: [
      {
        type: 'checklist',
        checked: true,
        text: ['Train tickets', 'Билеты на поезд', 'Billetes de tren'],
      },
      { type: 'checklist', text: ['Sketchbook', 'Скетчбук', 'Cuaderno de dibujo'] },
      { type: 'checklist', text: ['Rain jacket', 'Дождевик', 'Chubasquero'] },
    ],
  },
];
