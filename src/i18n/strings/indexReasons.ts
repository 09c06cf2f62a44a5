/** Why an item's content is not searchable: a summary for its row and an explanation for its screen. */
export const indexReasons = {
  en: {
    pending: {
      summary: 'Preparing for search…',
      explanation: 'This is being prepared for search. It can already be found by its name.',
    },
    no_text: {
      summary: 'No text found · searchable by name',
      explanation:
        'No readable text or speech was found here, so search finds it only by its name.',
    },
    unsupported_format: {
      summary: 'Searchable by name only',
      explanation:
        'Text can’t be read from this type of file, so search finds it only by its name.',
    },
    ai_consent_required: {
      summary: 'Needs your permission',
      explanation:
        'To search what is said here, allow AI to transcribe it. Until then it is found by its name.',
    },
    ai_disabled: {
      summary: 'Not transcribed while AI is off',
      explanation: 'AI is off, so this isn’t transcribed and search finds it only by its name.',
    },
    transcription_unavailable: {
      summary: 'This server doesn’t transcribe',
      explanation:
        'Transcription isn’t set up on this server, so search finds this only by its name.',
    },
    encrypted: {
      summary: 'Protected by a password',
      explanation:
        'This file is protected by a password. Add an unlocked copy to search inside it.',
    },
    corrupt: {
      summary: 'This file is damaged',
      explanation: 'This file is damaged and can’t be read. Try adding another copy.',
    },
    undecodable_text: {
      summary: 'Unknown text encoding',
      explanation: 'The text encoding of this file is unknown. Save it as UTF-8 and add it again.',
    },
    too_large: {
      summary: 'Too large to search',
      explanation: 'This is too large to prepare for search. Add it in smaller parts.',
    },
    timeout: {
      summary: 'Took too long to read',
      explanation: 'Reading this took too long. Try again, or add it in smaller parts.',
    },
    link_unreachable: {
      summary: 'Couldn’t open this link',
      explanation:
        'The page didn’t load, so its text isn’t searchable. Check the address or try again later.',
    },
    link_blocked: {
      summary: 'Not a public address',
      explanation:
        'This address is on a private network, which the server doesn’t read. You can still open the link.',
    },
    transcription_failed: {
      summary: 'Couldn’t transcribe',
      explanation: 'This couldn’t be transcribed. Try again in a moment.',
    },
    transcription_limit_reached: {
      summary: 'Not enough minutes left',
      explanation:
        'This is longer than the transcription minutes you have left. Upgrade, or try again next month.',
    },
    internal_error: {
      summary: 'Couldn’t prepare for search',
      explanation: 'Something went wrong while preparing this for search. Try again.',
    },
  },
  ru: {
    pending: {
      summary: 'Готовим к поиску…',
      explanation: 'Готовим материал к поиску. По названию его уже можно найти.',
    },
    no_text: {
      summary: 'Текста нет · поиск по названию',
      explanation: 'Здесь не нашлось текста или речи, поэтому поиск работает только по названию.',
    },
    unsupported_format: {
      summary: 'Поиск только по названию',
      explanation:
        'Из файлов этого типа нельзя извлечь текст, поэтому поиск работает только по названию.',
    },
    ai_consent_required: {
      summary: 'Нужно разрешение',
      explanation:
        'Чтобы искать по словам из записи, разрешите ИИ расшифровать её. Пока поиск работает по названию.',
    },
    ai_disabled: {
      summary: 'ИИ выключен, расшифровки нет',
      explanation:
        'ИИ выключен, поэтому запись не расшифрована и поиск работает только по названию.',
    },
    transcription_unavailable: {
      summary: 'На сервере нет расшифровки',
      explanation:
        'На этом сервере не настроена расшифровка, поэтому поиск работает только по названию.',
    },
    encrypted: {
      summary: 'Защищён паролем',
      explanation: 'Файл защищён паролем. Чтобы искать по нему, добавьте копию без пароля.',
    },
    corrupt: {
      summary: 'Файл повреждён',
      explanation: 'Файл повреждён и не читается. Попробуйте добавить другую копию.',
    },
    undecodable_text: {
      summary: 'Неизвестная кодировка',
      explanation: 'Не удалось определить кодировку. Сохраните файл в UTF-8 и добавьте снова.',
    },
    too_large: {
      summary: 'Слишком велик для поиска',
      explanation: 'Материал слишком велик для поиска. Добавьте его по частям.',
    },
    timeout: {
      summary: 'Не успели обработать',
      explanation:
        'Обработка заняла слишком много времени. Повторите или добавьте материал по частям.',
    },
    link_unreachable: {
      summary: 'Не удалось открыть ссылку',
      explanation:
        'Страница не загрузилась, поэтому искать по её тексту нельзя. Проверьте адрес или повторите позже.',
    },
    link_blocked: {
      summary: 'Адрес в частной сети',
      explanation:
        'Это адрес частной сети, и сервер его не читает. Но вы можете открыть ссылку сами.',
    },
    transcription_failed: {
      summary: 'Не удалось расшифровать',
      explanation: 'Не удалось расшифровать запись. Повторите чуть позже.',
    },
    transcription_limit_reached: {
      summary: 'Не хватает минут',
      explanation:
        'На эту запись не хватает минут расшифровки. Смените тариф или повторите в следующем месяце.',
    },
    internal_error: {
      summary: 'Не удалось обработать',
      explanation: 'При подготовке к поиску что-то пошло не так. Попробуйте ещё раз.',
    },
  },
  es: {
    pending: {
      summary: 'Preparando para la búsqueda…',
      explanation: 'Se está preparando para la búsqueda. Ya se puede encontrar por su nombre.',
    },
    no_text: {
      summary: 'Sin texto · se busca por nombre',
      explanation: 'No se encontró texto ni voz, así que solo se puede buscar por su nombre.',
    },
    unsupported_format: {
      summary: 'Solo se busca por nombre',
      explanation:
        'No se puede leer el texto de este tipo de archivo, así que solo se puede buscar por su nombre.',
    },
    ai_consent_required: {
      summary: 'Necesita tu permiso',
      explanation:
        'Para buscar en lo que se dice, permite que la IA lo transcriba. Por ahora solo se busca por nombre.',
    },
    ai_disabled: {
      summary: 'Sin transcribir: la IA está desactivada',
      explanation:
        'La IA está desactivada, así que no se transcribe y solo se puede buscar por su nombre.',
    },
    transcription_unavailable: {
      summary: 'Este servidor no transcribe',
      explanation:
        'Este servidor no tiene configurada la transcripción, así que solo se puede buscar por su nombre.',
    },
    encrypted: {
      summary: 'Protegido con contraseña',
      explanation:
        'Este archivo tiene contraseña. Añade una copia sin proteger para buscar en su contenido.',
    },
    corrupt: {
      summary: 'El archivo está dañado',
      explanation: 'Este archivo está dañado y no se puede leer. Intenta añadir otra copia.',
    },
    undecodable_text: {
      summary: 'Codificación desconocida',
      explanation:
        'No se reconoce la codificación del texto. Guarda el archivo en UTF-8 y añádelo de nuevo.',
    },
    too_large: {
      summary: 'Demasiado grande',
      explanation:
        'Es demasiado grande para buscar en su contenido. Añádelo en partes más pequeñas.',
    },
    timeout: {
      summary: 'Tardó demasiado',
      explanation:
        'La lectura tardó demasiado. Inténtalo de nuevo o añádelo en partes más pequeñas.',
    },
    link_unreachable: {
      summary: 'No se pudo abrir el enlace',
      explanation:
        'La página no se cargó y no se puede buscar en su texto. Revisa la dirección o inténtalo más tarde.',
    },
    link_blocked: {
      summary: 'La dirección no es pública',
      explanation:
        'Esta dirección es de una red privada y el servidor no la lee. Aun así puedes abrir el enlace.',
    },
    transcription_failed: {
      summary: 'No se pudo transcribir',
      explanation: 'No se pudo transcribir. Inténtalo de nuevo en un momento.',
    },
    transcription_limit_reached: {
      summary: 'No quedan minutos suficientes',
      explanation:
        'Dura más que los minutos de transcripción que te quedan. Mejora tu plan o inténtalo el mes que viene.',
    },
    internal_error: {
      summary: 'No se pudo procesar',
      explanation: 'Algo salió mal al prepararlo para la búsqueda. Inténtalo de nuevo.',
    },
  },
};
