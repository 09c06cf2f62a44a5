// SCAFFOLD
export const taskSteps = {
  en: { title: 'TaskSteps' },
  ru: { title: 'TaskSteps' },
  es: { title: 'TaskSteps' },
};
