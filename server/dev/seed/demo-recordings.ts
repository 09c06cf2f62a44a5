import type { SeedText } from './seed-client.js';

export interface DemoMeeting {
  title: SeedText;
  durationSec: number;
  summary: SeedText;
  actionItems: SeedText[];
  transcript: [startSec: number, text: SeedText][];
}

export const VOICE_MEMO_TITLE: SeedText = [
  'Poster ideas',
  'Идеи для афиши',
  'Ideas para el cartel',
];

export const VENUE_MEETING: DemoMeeting = {
  title: ['Call with the Old Mill', 'Разговор о зале', 'Llamada con el Molino'],
  durationSec: 96,
  summary: [
    'The big room is free for both workshop days. The deposit is 600 and is refundable if the date moves.',
    'Большой зал свободен в оба дня семинара. Залог — 600, при переносе даты его вернут.',
    'La sala grande está libre los dos días del taller. El depósito es de 600 y se devuelve si cambia la fecha.',
  ],
  actionItems: [
    [
      'Confirm the number of guests',
      'Подтвердить число гостей',
      'Confirmar el número de asistentes',
    ],
    ['Ask about parking', 'Узнать про парковку', 'Preguntar por el aparcamiento'],
  ],
  transcript: [
    [
      0,
      [
        'I checked the diary, and the big room is free on both days.',
        'Я посмотрела расписание: большой зал свободен в оба дня.',
        'He mirado la agenda y la sala grande está libre los dos días.',
      ],
    ],
    [
      14,
      [
        'It gets light until about four, so mornings are best.',
        'Светло там примерно до четырёх, так что лучше начинать утром.',
        'Tiene luz hasta las cuatro, así que es mejor por la mañana.',
      ],
    ],
    [
      31,
      [
        'The deposit is 600. We can refund it if the date moves, as long as you tell us a month ahead.',
        'Залог — 600. Если дата изменится, мы его вернём, только предупредите за месяц.',
        'El depósito es de 600. Lo devolvemos si cambia la fecha, siempre que avises un mes antes.',
      ],
    ],
    [
      55,
      [
        'Tables and chairs are included. There is a sink in the side room.',
        'Столы и стулья входят в стоимость. Раковина есть в соседней комнате.',
        'Las mesas y las sillas están incluidas. Hay un fregadero en la sala de al lado.',
      ],
    ],
    [
      72,
      [
        'Great. I’ll confirm the number of guests next week.',
        'Отлично. Число гостей подтвержу на следующей неделе.',
        'Perfecto. Confirmaré el número de asistentes la semana que viene.',
      ],
    ],
    [
      85,
      [
        'Parking I would have to check.',
        'Про парковку мне нужно уточнить.',
        'Lo del aparcamiento tendría que consultarlo.',
      ],
    ],
  ],
};
