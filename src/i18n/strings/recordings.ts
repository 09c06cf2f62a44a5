export const recordings = {
  en: {
    title: 'Recordings',
    microphoneDenied: 'Daykeel can’t use the microphone. To record, allow it in system settings.',
  },
  ru: {
    title: 'Записи',
    microphoneDenied:
      'У Daykeel нет доступа к микрофону. Чтобы записывать, разрешите его в настройках системы.',
  },
  es: {
    title: 'Grabaciones',
    microphoneDenied:
      'Daykeel no puede usar el micrófono. Para grabar, permítelo en los ajustes del sistema.',
  },
};
