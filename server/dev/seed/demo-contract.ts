import type { SeedText } from './seed-client.js';

/** One entry per page. Browser tests search for the deposit on page 4. */
export const CONTRACT_PAGES: { heading: SeedText; text: SeedText }[] = [
  {
    heading: ['Venue hire agreement', 'Договор аренды зала', 'Contrato de alquiler'],
    text: [
      'The Old Mill lets its upper studio to the organizer for a printmaking workshop of two mornings, for up to twelve guests.',
      '«Старая мельница» сдаёт организатору верхнюю студию для семинара по гравюре: два утра, до двенадцати гостей.',
      'El Molino Viejo alquila su estudio superior para un taller de grabado de dos mañanas, con un máximo de doce asistentes.',
    ],
  },
  {
    heading: ['1. Rooms and hours', '1. Помещения и часы', '1. Salas y horario'],
    text: [
      'The studio, the kitchen and the courtyard are open from 8:00 to 14:00. Six tables, a sink and a drying rack are included.',
      'Студия, кухня и двор открыты с 8:00 до 14:00. В стоимость входят шесть столов, раковина и стеллаж для сушки.',
      'El estudio, la cocina y el patio abren de 8:00 a 14:00. Se incluyen seis mesas, un fregadero y un secadero.',
    ],
  },
  {
    heading: ['2. Price', '2. Стоимость', '2. Precio'],
    text: [
      'The hire costs 1,800 for both days, with heating and cleaning. The balance is due one week before the first morning.',
      'Аренда на оба дня стоит 1800, включая отопление и уборку. Остаток вносится за неделю до первого занятия.',
      'El alquiler cuesta 1800 por los dos días, con calefacción y limpieza. El resto se paga una semana antes de empezar.',
    ],
  },
  {
    heading: ['3. Cancellation', '3. Отмена', '3. Cancelación'],
    text: [
      'A deposit of 600 confirms the booking. The deposit is refundable in full until 30 days before the event, and by half until 14 days before it.',
      'Бронь подтверждается залогом в размере 600. Залог возвращается полностью при отмене за 30 дней до мероприятия и наполовину при отмене за 14 дней.',
      'Un depósito de 600 confirma la reserva. El depósito es reembolsable en su totalidad hasta 30 días antes del evento, y a la mitad hasta 14 días antes.',
    ],
  },
  {
    heading: ['4. House rules', '4. Правила', '4. Normas de uso'],
    text: [
      'Outside caterers are welcome. Only water-based inks may be used indoors, and the courtyard gate must stay clear for deliveries.',
      'Можно пригласить свой кейтеринг. В помещении разрешены только краски на водной основе; ворота во двор должны оставаться свободными.',
      'Se admite catering externo. En el interior solo se pueden usar tintas al agua, y la puerta del patio debe quedar libre.',
    ],
  },
];
