export const capture = {
  en: { title: 'Capture', input: 'What’s on your mind?', added: 'Task added' },
  ru: { title: 'Записать', input: 'Что нужно сделать?', added: 'Задача добавлена' },
  es: { title: 'Capturar', input: '¿Qué tienes en mente?', added: 'Tarea añadida' },
};
