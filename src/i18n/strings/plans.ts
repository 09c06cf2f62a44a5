export const plans = {
  en: {
    title: 'Plans',
    current: 'Current plan',
    tiers: { free: 'Free', starter: 'Starter', pro: 'Pro', max: 'Max' },
    summary: '{{requests, number}} AI requests · {{minutes, number}} min · {{storage}}',
    limitTitles: {
      aiRequests: 'You’ve used this month’s {{limit}} AI requests',
      transcriptionMinutes: 'You’ve used this month’s {{limit}} transcription minutes',
      storageMb: 'Your {{limit}} of storage is full',
    },
    resetMessage: 'They reset on {{date}}. Everything else keeps working, and nothing was sent.',
    storageMessage:
      'Everything you’ve stored stays available. Delete some files or upgrade to add more.',
    upgradeTo: 'Upgrade to {{tier}}',
    askOperator: 'To upgrade, contact whoever runs your Daykeel server.',
  },
  ru: {
    title: 'Тарифы',
    current: 'Ваш тариф',
    tiers: { free: 'Бесплатный', starter: 'Starter', pro: 'Pro', max: 'Max' },
    summary: '{{requests, number}} запросов к ИИ · {{minutes, number}} мин · {{storage}}',
    limitTitles: {
      aiRequests: 'Вы использовали все {{limit}} запросов к ИИ за месяц',
      transcriptionMinutes: 'Вы использовали все {{limit}} минут расшифровки за месяц',
      storageMb: 'Хранилище на {{limit}} заполнено',
    },
    resetMessage: 'Лимит обновится {{date}}. Всё остальное работает, и ничего не было отправлено.',
    storageMessage:
      'Все ваши файлы доступны. Чтобы добавить новые, удалите лишнее или смените тариф.',
    upgradeTo: 'Перейти на {{tier}}',
    askOperator: 'Чтобы сменить тариф, обратитесь к администратору вашего сервера Daykeel.',
  },
  es: {
    title: 'Planes',
    current: 'Plan actual',
    tiers: { free: 'Gratis', starter: 'Starter', pro: 'Pro', max: 'Max' },
    summary: '{{requests, number}} consultas de IA · {{minutes, number}} min · {{storage}}',
    limitTitles: {
      aiRequests: 'Has usado las {{limit}} consultas de IA de este mes',
      transcriptionMinutes: 'Has usado los {{limit}} minutos de transcripción de este mes',
      storageMb: 'Tus {{limit}} de espacio están llenos',
    },
    resetMessage:
      'Se renuevan el {{date}}. Todo lo demás sigue funcionando y no se ha enviado nada.',
    storageMessage:
      'Todo lo guardado sigue disponible. Elimina archivos o mejora tu plan para añadir más.',
    upgradeTo: 'Pasar a {{tier}}',
    askOperator: 'Para cambiar de plan, habla con quien administra tu servidor de Daykeel.',
  },
};
