import type { Locale } from '../../src/common/schemas.js';

/** A task title followed by its subtasks. `{topic}` stands for the project's title. */
type TaskTemplate = [string, ...string[]];

interface PlanTemplate {
  goalPattern: RegExp;
  tasks: Record<Locale, TaskTemplate[]>;
}

export const TOPIC_TEMPLATES: PlanTemplate[] = [
  {
    goalPattern:
      /workshop|wedding|party|conference|meetup|семинар|мастер-класс|свадьб|конференц|праздник|taller|boda|fiesta|congreso/i,
    tasks: {
      en: [
        ['Set the budget and guest count'],
        ['Book a venue', 'Shortlist three venues', 'Ask for quotes', 'Pay the deposit'],
        ['Send the invitations'],
        ['Write the programme'],
        ['Order food and supplies'],
        ['Send directions to guests'],
      ],
      ru: [
        ['Определить бюджет и число гостей'],
        ['Забронировать площадку', 'Выбрать три варианта', 'Запросить цены', 'Внести залог'],
        ['Разослать приглашения'],
        ['Составить программу'],
        ['Заказать еду и материалы'],
        ['Отправить гостям схему проезда'],
      ],
      es: [
        ['Fijar el presupuesto y el aforo'],
        ['Reservar el local', 'Elegir tres opciones', 'Pedir presupuestos', 'Pagar la señal'],
        ['Enviar las invitaciones'],
        ['Preparar el programa'],
        ['Encargar comida y material'],
        ['Enviar la ubicación a los invitados'],
      ],
    },
  },
  {
    goalPattern:
      /\b(website|site|app|shop|blog|podcast|portfolio|web|tienda)\b|сайт|приложени|магазин|блог|подкаст/i,
    tasks: {
      en: [
        ['Describe the audience in three sentences'],
        [
          'Outline the first version',
          'Look at three good examples',
          'List the essentials',
          'Cut the rest',
        ],
        ['Choose a name and a platform'],
        ['Make the launch content'],
        ['Try it with five people'],
        ['Launch and tell everyone'],
      ],
      ru: [
        ['Описать аудиторию в трёх предложениях'],
        [
          'Набросать первую версию',
          'Изучить три удачных примера',
          'Выписать главное',
          'Убрать лишнее',
        ],
        ['Выбрать название и платформу'],
        ['Подготовить материалы к запуску'],
        ['Показать пяти людям'],
        ['Запустить и рассказать всем'],
      ],
      es: [
        ['Describir al público en tres frases'],
        [
          'Esbozar la primera versión',
          'Revisar tres buenos ejemplos',
          'Anotar lo esencial',
          'Descartar el resto',
        ],
        ['Elegir nombre y plataforma'],
        ['Crear el contenido inicial'],
        ['Probarlo con cinco personas'],
        ['Lanzarlo y anunciarlo'],
      ],
    },
  },
  {
    goalPattern: /\b(trip|travel|holiday|vacation|viaj\w+|vacaciones)\b|поездк|путешеств|отпуск/i,
    tasks: {
      en: [
        ['Pick the dates and budget'],
        ['Book the journey', 'Check passports and visas', 'Compare fares', 'Buy the tickets'],
        ['Book places to stay'],
        ['Plan the route day by day'],
        ['Arrange insurance and money'],
        ['Pack and check in'],
      ],
      ru: [
        ['Выбрать даты и бюджет'],
        ['Организовать дорогу', 'Проверить паспорта и визы', 'Сравнить цены', 'Купить билеты'],
        ['Забронировать жильё'],
        ['Расписать маршрут по дням'],
        ['Оформить страховку и обменять деньги'],
        ['Собрать вещи'],
      ],
      es: [
        ['Elegir fechas y presupuesto'],
        [
          'Reservar el viaje',
          'Revisar pasaportes y visados',
          'Comparar tarifas',
          'Comprar los billetes',
        ],
        ['Reservar alojamiento'],
        ['Planear la ruta día a día'],
        ['Contratar el seguro y cambiar dinero'],
        ['Hacer la maleta'],
      ],
    },
  },
];

export const GENERAL_TASKS: PlanTemplate['tasks'] = {
  en: [
    ['Write down what “{topic}” looks like when done'],
    [
      'Work out the time and money needed',
      'List what you already have',
      'Ask someone who has done it',
      'Set a budget',
    ],
    ['Reserve time each week'],
    ['Finish the first milestone of “{topic}”'],
    ['Review progress and adjust'],
    ['Complete the final step'],
  ],
  ru: [
    ['Описать результат: «{topic}»'],
    [
      'Оценить время и деньги',
      'Выписать, что уже есть',
      'Поговорить с теми, кто это делал',
      'Определить бюджет',
    ],
    ['Выделить время на каждой неделе'],
    ['Пройти первый этап: «{topic}»'],
    ['Проверить прогресс и поправить план'],
    ['Сделать последний шаг'],
  ],
  es: [
    ['Describir el resultado de «{topic}»'],
    [
      'Calcular el tiempo y el dinero',
      'Anotar lo que ya tienes',
      'Hablar con alguien que lo haya hecho',
      'Fijar un presupuesto',
    ],
    ['Reservar tiempo cada semana'],
    ['Completar el primer hito de «{topic}»'],
    ['Revisar el avance y ajustar'],
    ['Dar el último paso'],
  ],
};
