import type { SeedText } from './seed-client.js';
import type { DemoProjectIds } from './seed-projects.js';

export interface DemoDocument {
  title: SeedText;
  text: SeedText;
}

export interface DemoBase {
  name: SeedText;
  description: SeedText;
  project: keyof DemoProjectIds;
  textFiles: DemoDocument[];
}

export const VENUES_BASE: DemoBase = {
  name: ['Venues and catering', 'Площадки и кейтеринг', 'Locales y catering'],
  description: [
    'Quotes, contracts and site visits.',
    'Сметы, договоры и осмотры залов.',
    'Presupuestos, contratos y visitas.',
  ],
  project: 'workshop',
  textFiles: [
    {
      title: ['Catering price list.csv', 'Цены на кейтеринг.csv', 'Precios del catering.csv'],
      text: [
        'Menu, Price per guest\nCoffee and pastries, 9\nSoup and sandwiches, 17\nVegetarian lunch, 21',
        'Меню; Цена за гостя\nКофе и выпечка; 9\nСуп и сэндвичи; 17\nВегетарианский обед; 21',
        'Menú; Precio por persona\nCafé y bollería; 9\nSopa y bocadillos; 17\nComida vegetariana; 21',
      ],
    },
  ],
};

export const RESEARCH_BASE: DemoBase = {
  name: ['Customer research', 'Исследование клиентов', 'Estudio de clientes'],
  description: [
    'Interviews and survey results.',
    'Интервью и итоги опроса.',
    'Entrevistas y resultados de la encuesta.',
  ],
  project: 'website',
  textFiles: [
    {
      title: ['Interview with Dana.txt', 'Интервью с Даной.txt', 'Entrevista con Dana.txt'],
      text: [
        'Dana runs a bakery and found the site on her phone.\n\nShe could not find any pricing and almost left. Three fixed packages would have convinced her sooner than the portfolio did.',
        'У Даны своя пекарня, сайт она нашла с телефона.\n\nОна не увидела цены и чуть не ушла. Три готовых пакета убедили бы её быстрее, чем портфолио.',
        'Dana tiene una panadería y encontró la web desde el teléfono.\n\nNo vio los precios y estuvo a punto de irse. Tres paquetes cerrados la habrían convencido antes que el portafolio.',
      ],
    },
    {
      title: ['Survey results.txt', 'Итоги опроса.txt', 'Resultados de la encuesta.txt'],
      text: [
        'Of 42 clients who answered, 31 want to see prices before they call, and 18 say that the gallery loads too slowly.',
        'Из 42 ответивших клиентов 31 хочет видеть цены до звонка, а 18 считают, что галерея загружается слишком долго.',
        'De los 42 clientes que respondieron, 31 quieren ver los precios antes de llamar y 18 dicen que la galería tarda en cargar.',
      ],
    },
  ],
};

export const TRAINING_BASE: DemoBase = {
  name: ['Training', 'Тренировки', 'Entrenamiento'],
  description: [
    'Plans, routes and race notes.',
    'Планы, маршруты и заметки о забегах.',
    'Planes, rutas y notas de carreras.',
  ],
  project: 'marathon',
  textFiles: [
    {
      title: ['Twelve-week plan.txt', 'План на 12 недель.txt', 'Plan de doce semanas.txt'],
      text: [
        'Run easy on Tuesdays, intervals on Thursdays and long on Sundays.\n\nAdd one kilometer to the long run each week, and rest every fourth week.',
        'По вторникам лёгкий бег, по четвергам интервалы, по воскресеньям кросс.\n\nКаждую неделю прибавлять километр, каждую четвёртую отдыхать.',
        'Rodaje suave los martes, series los jueves y tirada larga los domingos.\n\nSuma un kilómetro cada semana y descansa una de cada cuatro.',
      ],
    },
  ],
};

export const VENUE_NOTE: DemoDocument = {
  title: ['Questions for the venue', 'Вопросы к площадке', 'Preguntas para el local'],
  text: [
    'Can we set up the evening before? Is there step-free access to the studio?',
    'Можно ли всё расставить накануне вечером? Есть ли вход в студию без ступенек?',
    '¿Podemos montar la tarde anterior? ¿Hay acceso sin escalones al estudio?',
  ],
};

export const FLOOR_PLAN_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="640" height="420">
    <rect width="640" height="420" fill="#ece7dc"/>
    <path d="M260 370H60V50h520v320H340M440 50v120m0 80v120" fill="none" stroke="#8a7a5c" stroke-width="6"/>
    <g fill="#c9b994">
      <rect x="110" y="100" width="280" height="70" rx="10"/>
      <rect x="110" y="220" width="280" height="70" rx="10"/>
      <rect x="520" y="90" width="36" height="240" rx="10"/>
    </g>
  </svg>`;
