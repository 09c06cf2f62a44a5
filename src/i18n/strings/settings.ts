export const settings = {
  en: {
    title: 'Settings',
    name: 'Name',
    namePlaceholder: 'Your name',
    language: 'Language',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    useAi: 'Use AI',
    aiNotConfigured: 'This server has no AI model set up, so AI features are hidden.',
    aiConsent: 'What AI may see',
    aiConsentHint:
      'Only what you allow here goes to the AI model set up for your server. Everything in Daykeel also works without AI.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out and lose changes?',
    signOutMessage_one:
      '{{count}} change hasn’t reached the server. Signing out removes it from this phone.',
    signOutMessage_other:
      '{{count}} changes haven’t reached the server. Signing out removes them from this phone.',
  },
  ru: {
    title: 'Настройки',
    name: 'Имя',
    namePlaceholder: 'Ваше имя',
    language: 'Язык',
    appearance: 'Оформление',
    appearances: { system: 'Системное', light: 'Светлое', dark: 'Тёмное' },
    useAi: 'Использовать ИИ',
    aiNotConfigured: 'К этому серверу не подключена модель ИИ, поэтому функции ИИ скрыты.',
    aiConsent: 'Что видит ИИ',
    aiConsentHint:
      'Модель ИИ, подключённая к вашему серверу, получает только то, что вы разрешите. Daykeel работает и без ИИ.',
    signOut: 'Выйти',
    signOutTitle: 'Выйти и потерять изменения?',
    signOutMessage_one:
      'На сервер не попало {{count}} изменение. После выхода эти данные пропадут.',
    signOutMessage_few:
      'На сервер не попали {{count}} изменения. После выхода эти данные пропадут.',
    signOutMessage_many:
      'На сервер не попало {{count}} изменений. После выхода эти данные пропадут.',
    signOutMessage_other:
      'На сервер не попало {{count}} изменения. После выхода эти данные пропадут.',
  },
  es: {
    title: 'Ajustes',
    name: 'Nombre',
    namePlaceholder: 'Tu nombre',
    language: 'Idioma',
    appearance: 'Aspecto',
    appearances: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    useAi: 'Usar IA',
    aiNotConfigured: 'Este servidor no tiene un modelo de IA, así que sus funciones están ocultas.',
    aiConsent: 'Qué puede ver la IA',
    aiConsentHint:
      'Solo lo que permitas aquí llega al modelo de IA configurado en tu servidor. Daykeel también funciona sin IA.',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión y perder cambios?',
    signOutMessage_one:
      '{{count}} cambio no ha llegado al servidor. Al cerrar sesión se borrará del teléfono.',
    signOutMessage_many:
      '{{count}} cambios no han llegado al servidor. Al cerrar sesión se borrarán del teléfono.',
    signOutMessage_other:
      '{{count}} cambios no han llegado al servidor. Al cerrar sesión se borrarán del teléfono.',
  },
};
