// SCAFFOLD
export const reminders = {
  en: { title: 'Reminders' },
  ru: { title: 'Reminders' },
  es: { title: 'Reminders' },
};
