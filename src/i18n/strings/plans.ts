export const plans = {
  en: {
    title: 'Plans',
    current: 'Current plan',
    tiers: { free: 'Free', starter: 'Starter', pro: 'Pro', max: 'Max' },
    minutes: '{{amount, number}}\u00a0min',
    monthlyHint: 'AI requests and transcription reset monthly.',
    limitTitles: {
      aiRequests: 'You’ve used this month’s {{limit}} AI requests',
      transcriptionMinutes: 'You’ve used this month’s {{limit}} of transcription',
      storageMb: 'Your {{limit}} of storage is full',
    },
    remainderTitles: {
      transcriptionMinutes: 'Only {{amount}} of transcription left this month',
      storageMb: 'Only {{amount}} of storage left',
    },
    limitMessages: {
      aiRequests: 'They reset on {{date}}. Everything else keeps working, and nothing was sent.',
      transcriptionMinutes:
        'Your minutes reset on {{date}}. You can keep recording, and transcribe the audio later.',
      storageMb:
        'Everything you’ve stored stays available. Delete some files or upgrade to add more.',
    },
    extend: 'Extend {{tier}}',
    upgradeTo: 'Upgrade to {{tier}}',
    upgrade: 'Upgrade',
    reset: 'resets {{date}}',
    meterLabels: {
      aiRequests: 'AI requests',
      transcriptionMinutes: 'Transcription',
      storageMb: 'Storage',
    },
    freeSpace: 'Free up space',
    expiry:
      '{{tier}} runs until {{date}}, then you’re on {{nextTier}}. Your data stays either way.',
    enterCode: 'Enter a code',
    code: 'Subscription code',
    codeHint: 'A code activates your plan right away. Time you’ve already paid for is kept.',
    askOperator:
      'Ask whoever runs your Daykeel server for a {{tier}} code. Time you’ve already paid for is kept.',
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
    minutes: '{{amount, number}}\u00a0мин',
    monthlyHint: 'Лимиты запросов к ИИ и расшифровки обновляются каждый месяц.',
    limitTitles: {
      aiRequests: 'Вы использовали все {{limit}} запросов к ИИ за месяц',
      transcriptionMinutes: 'Вы использовали все {{limit}} расшифровки за месяц',
      storageMb: 'Хранилище на {{limit}} заполнено',
    },
    remainderTitles: {
      transcriptionMinutes: 'До конца месяца у вас всего {{amount}} расшифровки',
      storageMb: 'В хранилище свободно всего {{amount}}',
    },
    limitMessages: {
      aiRequests:
        'Лимит обновится {{date}}. Данные не отправлены, а всё остальное работает как обычно.',
      transcriptionMinutes:
        'Лимит обновится {{date}}. Встречу можно записать сейчас, а\u00a0расшифровать позже.',
      storageMb: 'Все ваши файлы доступны. Чтобы добавить новые, удалите лишнее или смените тариф.',
    },
    extend: 'Продлить {{tier}}',
    upgradeTo: 'Перейти на {{tier}}',
    upgrade: 'Тарифы',
    reset: 'сброс {{date}}',
    meterLabels: {
      aiRequests: 'Запросы к ИИ',
      transcriptionMinutes: 'Расшифровка',
      storageMb: 'Хранилище',
    },
    freeSpace: 'Освободить место',
    expiry: '{{tier}} действует до {{date}}, затем включится {{nextTier}}. Все данные сохранятся.',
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
    minutes: '{{amount, number}}\u00a0min',
    monthlyHint: 'Las consultas de IA y los minutos de transcripción se renuevan cada mes.',
    limitTitles: {
      aiRequests: 'Has usado las {{limit}} consultas de IA de este mes',
      transcriptionMinutes: 'Has usado los {{limit}} de transcripción de este mes',
      storageMb: 'Tu espacio de {{limit}} está\u00a0lleno',
    },
    remainderTitles: {
      transcriptionMinutes: 'Solo tienes {{amount}} de transcripción para este mes',
      storageMb: 'Solo tienes {{amount}} de espacio libre',
    },
    limitMessages: {
      aiRequests:
        'Se renuevan el {{date}}. Todo lo demás sigue funcionando y no se ha enviado nada.',
      transcriptionMinutes:
        'Los minutos se renuevan el {{date}}. Puedes grabar ahora y transcribir después.',
      storageMb:
        'Todo lo guardado sigue disponible. Elimina archivos o mejora tu plan para añadir más.',
    },
    extend: 'Renovar {{tier}}',
    upgradeTo: 'Pasar a {{tier}}',
    upgrade: 'Mejorar',
    reset: 'se reinicia el {{date}}',
    meterLabels: {
      aiRequests: 'Consultas de IA',
      transcriptionMinutes: 'Transcripción',
      storageMb: 'Espacio',
    },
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
      invalid_code: 'El código es incorrecto o ya se ha usado.',
      invalid_state:
        'Ya tienes este plan o uno superior sin fecha de fin, así que el código no se ha gastado.',
    },
    redeem: 'Canjear',
    redeemed_one: 'Se ha añadido {{count}} mes de {{tier}}',
    redeemed_many: 'Se han añadido {{count}} meses de {{tier}}',
    redeemed_other: 'Se han añadido {{count}} meses de {{tier}}',
  },
};
