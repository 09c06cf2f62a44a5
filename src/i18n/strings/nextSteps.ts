// SCAFFOLD
export const nextSteps = {
  en: { title: 'NextSteps' },
  ru: { title: 'NextSteps' },
  es: { title: 'NextSteps' },
};
