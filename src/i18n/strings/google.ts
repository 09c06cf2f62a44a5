export const google = {
  en: {
    signIn: 'Continue with Google',
    signInFailed: 'Couldn’t sign in with Google. Check your connection, or use your e-mail.',
    calendar: 'Google Calendar',
    connectHint: 'Sync your events both ways',
    connecting: 'Connecting…',
    notConfigured: 'This server has no Google connection set up.',
    notSupported: 'This version of the app can’t sign in to Google.',
    lastSync: 'Last sync',
    firstSync: 'Getting your events…',
    syncNow: 'Sync now',
    reconnect: 'Reconnect',
    reconnectMessage:
      'Daykeel no longer has access to your Google Calendar. Your changes are kept and will sync once you reconnect.',
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect Google Calendar?',
    disconnectMessage:
      'Events that came from Google will be removed from Daykeel. Events you created here stay, and nothing is deleted at Google.',
  },
  ru: {
    signIn: 'Войти через Google',
    signInFailed: 'Не удалось войти через Google. Проверьте подключение или войдите по почте.',
    calendar: 'Google Календарь',
    connectHint: 'Обмен событиями в\u00a0обе\u00a0стороны',
    connecting: 'Подключаем…',
    notConfigured: 'Сервер не настроен для работы с Google.',
    notSupported: 'В этой версии приложения нет входа через Google.',
    lastSync: 'Обновлён',
    firstSync: 'Загружаем события…',
    syncNow: 'Обновить',
    reconnect: 'Подключить снова',
    reconnectMessage:
      'У Daykeel больше нет доступа к вашему Google Календарю. Изменения сохранены и отправятся после подключения.',
    disconnect: 'Отключить',
    disconnectTitle: 'Отключить Google\u00a0Календарь?',
    disconnectMessage:
      'События из Google исчезнут из Daykeel. Созданные здесь события останутся, а в Google ничего не удалится.',
  },
  es: {
    signIn: 'Continuar con Google',
    signInFailed: 'No se pudo iniciar sesión con Google. Revisa la conexión o usa tu correo.',
    calendar: 'Google Calendar',
    connectHint: 'Sincroniza tus eventos en ambos sentidos',
    connecting: 'Conectando…',
    notConfigured: 'Google no está configurado en este servidor.',
    notSupported: 'Esta versión de la app no puede iniciar sesión en Google.',
    lastSync: 'Actualizado',
    firstSync: 'Cargando tus eventos…',
    syncNow: 'Actualizar',
    reconnect: 'Volver a conectar',
    reconnectMessage:
      'Daykeel ya no tiene acceso a tu Google Calendar. Tus cambios están guardados y se enviarán cuando vuelvas a conectarlo.',
    disconnect: 'Desconectar',
    disconnectTitle: '¿Desconectar Google\u00a0Calendar?',
    disconnectMessage:
      'Los eventos que vienen de Google se quitarán de Daykeel. Los que creaste aquí se quedan, y en Google no se borra nada.',
  },
};
