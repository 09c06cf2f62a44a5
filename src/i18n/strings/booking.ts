// SCAFFOLD
export const booking = {
  en: { title: 'Booking' },
  ru: { title: 'Booking' },
  es: { title: 'Booking' },
};
