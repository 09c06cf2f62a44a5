// SCAFFOLD
export const dailyPlan = {
  en: { title: 'DailyPlan' },
  ru: { title: 'DailyPlan' },
  es: { title: 'DailyPlan' },
};
