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
    upgrade: 'Upgrade',
    tierAndReset: '{{tier}} · resets {{date}}',
    meterLabels: {
      aiRequests: 'AI requests',
      transcriptionMinutes: 'Transcription',
      storageMb: 'Storage',
    },
    usedMinutes: '{{part}} of {{total}}\u00a0min',
    freeSpace: 'Free up space',
    expiry:
      '{{tier}} runs until {{date}}, then you’re on {{nextTier}}. Your data stays either way.',
    enterCode: 'Enter a code',
    code: 'Subscription code',
    codeHint: 'A code switches your plan on right away. You keep any time you’ve already paid for.',
    askOperator:
      'Ask whoever runs your Daykeel server for a {{tier}} code. You keep any time you’ve already paid for.',
    getCode: 'Get a code for {{tier}}',
    codeRequired: 'Enter your code first.',
    codeErrors: {
      invalid_code: 'That code is wrong or has already been used.',
      invalid_state:
        'You already have this plan or a higher one with no end date, so the code wasn’t used.',
    },
    redeem: 'Redeem',
    redeemed_one: '{{count}} month of {{tier}} added',
    redeemed_other: '{{count}} months of {{tier}} added',
  },
  ru: {
    title: 'Тарифы',
    current: 'Ваш тариф',
    tiers: { free: 'Free', starter: 'Starter', pro: 'Pro', max: 'Max' },
    summary: '{{requests, number}} запросов к ИИ · {{minutes, number}} мин · {{storage}}',
    limitTitles: {
      aiRequests: 'Вы использовали все {{limit}} запросов к ИИ за месяц',
      transcriptionMinutes: 'Вы использовали все {{limit}} минут расшифровки за месяц',
      storageMb: 'Хранилище на {{limit}} заполнено',
    },
    resetMessage:
      'Лимит обновится {{date}}. Данные не отправлены, а всё остальное работает как обычно.',
    storageMessage:
      'Все ваши файлы доступны. Чтобы добавить новые, удалите лишнее или смените тариф.',
    upgradeTo: 'Перейти на {{tier}}',
    upgrade: 'Тарифы',
    tierAndReset: '{{tier}} · сброс {{date}}',
    meterLabels: {
      aiRequests: 'Запросы к ИИ',
      transcriptionMinutes: 'Расшифровка',
      storageMb: 'Хранилище',
    },
    usedMinutes: '{{part}} из {{total}}\u00a0мин',
    freeSpace: 'Освободить место',
    expiry: '{{tier}} действует до {{date}}, затем — тариф {{nextTier}}. Все данные сохранятся.',
    enterCode: 'Ввести код',
    code: 'Код подписки',
    codeHint: 'Код сразу включает тариф. Уже оплаченное время не пропадёт.',
    askOperator:
      'Код для {{tier}} выдаёт администратор вашего сервера Daykeel. Уже оплаченное время не пропадёт.',
    getCode: 'Получить код для {{tier}}',
    codeRequired: 'Сначала введите код.',
    codeErrors: {
      invalid_code: 'Код неверный или уже использован.',
      invalid_state: 'У вас уже есть бессрочный тариф не ниже этого, поэтому код не использован.',
    },
    redeem: 'Активировать',
    redeemed_one: 'Добавлен {{count}} месяц {{tier}}',
    redeemed_few: 'Добавлено {{count}} месяца {{tier}}',
    redeemed_many: 'Добавлено {{count}} месяцев {{tier}}',
    redeemed_other: 'Добавлено {{count}} месяца {{tier}}',
  },
  es: {
    title: 'Planes',
    current: 'Plan actual',
    tiers: { free: 'Gratis', starter: 'Starter', pro: 'Pro', max: 'Max' },
    summary: '{{requests, number}} consultas de IA · {{minutes, number}} min · {{storage}}',
    limitTitles: {
      aiRequests: 'Has usado las {{limit}} consultas de IA de este mes',
      transcriptionMinutes: 'Has usado los {{limit}} minutos de transcripción de este mes',
      storageMb: 'Tu espacio de {{limit}} está\u00a0lleno',
    },
    resetMessage:
      'Se renuevan el {{date}}. Todo lo demás sigue funcionando y no se ha enviado nada.',
    storageMessage:
      'Todo lo guardado sigue disponible. Elimina archivos o mejora tu plan para añadir más.',
    upgradeTo: 'Pasar a {{tier}}',
    upgrade: 'Mejorar',
    tierAndReset: '{{tier}} · reinicio el {{date}}',
    meterLabels: {
      aiRequests: 'Consultas de IA',
      transcriptionMinutes: 'Transcripción',
      storageMb: 'Espacio',
    },
    usedMinutes: '{{part}} de {{total}}\u00a0min',
    freeSpace: 'Liberar espacio',
    expiry:
      'Tienes {{tier}} hasta el {{date}}; después pasarás al plan {{nextTier}}. Tus datos se conservan.',
    enterCode: 'Introducir un código',
    code: 'Código de suscripción',
    codeHint: 'El código activa tu plan al momento. Conservas el tiempo que ya has pagado.',
    askOperator:
      'Pide un código de {{tier}} a quien administra tu servidor de Daykeel. Conservas el tiempo que ya has pagado.',
    getCode: 'Conseguir un código de {{tier}}',
    codeRequired: 'Escribe primero tu código.',
    codeErrors: {
      invalid_code: 'El código no es correcto o ya se ha usado.',
      invalid_state:
        'Ya tienes este plan o uno superior sin fecha de fin, así que el código no se ha gastado.',
    },
    redeem: 'Canjear',
    redeemed_one: 'Se ha añadido {{count}} mes de {{tier}}',
    redeemed_many: 'Se han añadido {{count}} meses de {{tier}}',
    redeemed_other: 'Se han añadido {{count}} meses de {{tier}}',
  },
};
