import type { Locale } from '../../common/schemas.js';

const en = {
  meeting: 'Meeting',
  guest: 'Guest',
  cancellationLink: 'To cancel, open this link:',
  bookingLink: 'To book another time, open this link:',
  toGuest: {
    confirmed: {
      subject: 'Confirmed',
      summary: 'Your booking is confirmed. Open the attached file to add it to your calendar.',
    },
    moved: {
      subject: 'New time',
      summary: 'Your meeting has been moved. Open the attached file to update your calendar.',
    },
    cancelled: { subject: 'Cancelled', summary: 'Your booking has been cancelled.' },
  },
  toOwner: {
    confirmed: {
      subject: 'New booking',
      summary: 'You have a new booking. It’s already in your Daykeel calendar.',
    },
    cancelled: {
      subject: 'Booking cancelled',
      summary: 'Your guest has cancelled. The time is free again.',
    },
  },
};

export const MAIL_STRINGS: Record<Locale, typeof en> = {
  en,
  ru: {
    meeting: 'Встреча',
    guest: 'Гость',
    cancellationLink: 'Отменить запись можно по ссылке:',
    bookingLink: 'Выбрать другое время можно по ссылке:',
    toGuest: {
      confirmed: {
        subject: 'Вы записаны',
        summary: 'Запись подтверждена. Откройте вложение, чтобы добавить встречу в календарь.',
      },
      moved: {
        subject: 'Новое время',
        summary: 'Встреча перенесена. Откройте вложение, чтобы обновить её в календаре.',
      },
      cancelled: { subject: 'Запись отменена', summary: 'Ваша запись отменена.' },
    },
    toOwner: {
      confirmed: {
        subject: 'Новая запись',
        summary: 'К вам записались. Встреча уже в вашем календаре Daykeel.',
      },
      cancelled: {
        subject: 'Запись отменена',
        summary: 'Гость отменил встречу. Это время снова свободно.',
      },
    },
  },
  es: {
    meeting: 'Reunión',
    guest: 'Invitado',
    cancellationLink: 'Para cancelar, abre este enlace:',
    bookingLink: 'Para reservar otra hora, abre este enlace:',
    toGuest: {
      confirmed: {
        subject: 'Reserva confirmada',
        summary:
          'Tu reserva está confirmada. Abre el archivo adjunto para añadirla a tu calendario.',
      },
      moved: {
        subject: 'Nueva hora',
        summary:
          'Tu reunión ha cambiado de hora. Abre el archivo adjunto para actualizar tu calendario.',
      },
      cancelled: { subject: 'Reserva cancelada', summary: 'Tu reserva se ha cancelado.' },
    },
    toOwner: {
      confirmed: {
        subject: 'Nueva reserva',
        summary: 'Tienes una nueva reserva. Ya está en tu calendario de Daykeel.',
      },
      cancelled: {
        subject: 'Reserva cancelada',
        summary: 'Tu invitado ha cancelado. Esa hora vuelve a estar libre.',
      },
    },
  },
};
