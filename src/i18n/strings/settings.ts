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
    export: {
      title: 'Export my data',
      message:
        'You get one ZIP file with everything in your workspace, to save or send wherever you like.',
      records: 'All records',
      notes: 'Notes',
      events: 'Events',
      files: 'Files and audio',
      start: 'Export',
      preparing: 'Preparing your archive…',
      received: '{{size}} downloaded',
    },
    deletion: {
      action: 'Delete account',
      title: 'Delete your account?',
      message: 'This closes {{email}} at once. To keep a copy, export your data first.',
      data: 'Your projects, tasks, notes, events and files are erased.',
      sharing: 'What you shared, your booking links and your MCP tokens stop working.',
      google: 'Events in Google Calendar stay there.',
      plan: 'Any time left on your plan is lost.',
      acknowledge: 'I understand this can’t be undone',
      confirm: 'Delete my account',
    },
    purge: {
      action: 'Delete permanently',
      title: 'Empty Recently deleted?',
      message:
        'Everything in Recently deleted is erased, along with files you no longer use. Their storage is freed right away. This can’t be undone.',
      done: 'Deleted permanently',
    },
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
    export: {
      title: 'Экспорт данных',
      message:
        'Все ваши данные — в одном ZIP-архиве. Его можно сохранить или отправить куда угодно.',
      records: 'Все данные',
      notes: 'Заметки',
      events: 'События',
      files: 'Файлы и аудио',
      start: 'Скачать архив',
      preparing: 'Готовим архив…',
      received: 'Скачано {{size}}',
    },
    deletion: {
      action: 'Удалить аккаунт',
      title: 'Удалить аккаунт?',
      message:
        'Аккаунт {{email}} будет удалён сразу. Если нужна копия данных, сначала сделайте экспорт.',
      data: 'Проекты, задачи, заметки, события и файлы будут стёрты.',
      sharing: 'Общий доступ, ссылки для записи и токены MCP отключатся.',
      google: 'События в Google Календаре останутся.',
      plan: 'Оплаченное время тарифа пропадёт.',
      acknowledge: 'Я понимаю, что это необратимо',
      confirm: 'Удалить мой аккаунт',
    },
    purge: {
      action: 'Удалить навсегда',
      title: 'Очистить «Недавно удалённые»?',
      message:
        'Всё из этого раздела и файлы, которые больше не используются, будут стёрты. Место освободится сразу. Отменить это нельзя.',
      done: 'Удалено навсегда',
    },
  },
  es: {
    title: 'Ajustes',
    name: 'Nombre',
    namePlaceholder: 'Tu nombre',
    language: 'Idioma',
    appearance: 'Apariencia',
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
    export: {
      title: 'Exportar mis datos',
      message:
        'Recibirás un archivo ZIP con todos tus datos para guardarlo o enviarlo donde quieras.',
      records: 'Todos los datos',
      notes: 'Notas',
      events: 'Eventos',
      files: 'Archivos y audio',
      start: 'Exportar',
      preparing: 'Preparando el archivo…',
      received: 'Descargado: {{size}}',
    },
    deletion: {
      action: 'Eliminar cuenta',
      title: '¿Eliminar tu cuenta?',
      message:
        'La cuenta {{email}} se cerrará al momento. Si quieres una copia, exporta antes tus datos.',
      data: 'Se borrarán tus proyectos, tareas, notas, eventos y archivos.',
      sharing: 'Lo que compartes, tus enlaces de reserva y tus tokens MCP dejarán de funcionar.',
      google: 'Los eventos de Google Calendar seguirán allí.',
      plan: 'Perderás lo que quede de tu plan.',
      acknowledge: 'Entiendo que no se puede deshacer',
      confirm: 'Eliminar mi cuenta',
    },
    purge: {
      action: 'Eliminar para siempre',
      title: '¿Vaciar «Eliminados»?',
      message:
        'Se borrará todo lo que hay en «Eliminados», junto con los archivos que ya no usas. El espacio se libera al momento. No se puede deshacer.',
      done: 'Eliminado para siempre',
    },
  },
};
