import type { Locale } from '../common/schemas.js';
import type { MailMessage } from '../mail/mail.service.js';

const TEMPLATES: Record<Locale, (code: string) => Omit<MailMessage, 'to'>> = {
  en: code => ({
    subject: `${code} is your Daykeel code`,
    text: `Enter this code to sign in to Daykeel:\n\n${code}\n\nIt works for 10 minutes. If you didn’t ask for it, you can ignore this message.`,
  }),
  ru: code => ({
    subject: `${code} — ваш код для входа в Daykeel`,
    text: `Введите этот код, чтобы войти в Daykeel:\n\n${code}\n\nКод действует 10 минут. Если вы его не запрашивали, просто удалите это письмо.`,
  }),
  es: code => ({
    subject: `${code} es tu código de Daykeel`,
    text: `Introduce este código para iniciar sesión en Daykeel:\n\n${code}\n\nCaduca en 10 minutos. Si no lo has pedido, puedes ignorar este mensaje.`,
  }),
};

export function buildSignInMail(email: string, locale: Locale, code: string): MailMessage {
  return { to: email, ...TEMPLATES[locale](code) };
}
