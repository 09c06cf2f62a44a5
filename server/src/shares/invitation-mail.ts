import type { Locale } from '../common/schemas.js';
import { toSingleLine } from '../common/text.js';
import type { MailMessage } from '../mail/mail.service.js';
import type { Share } from './shares.dto.js';

interface InvitationTemplate {
  /** Follows the owner's name. */
  actions: Record<Share['itemType'], string>;
  roles: Record<Share['role'], string>;
  quoteTitle: (title: string) => string;
  buildInstructions: (email: string, serverUrl: string) => string;
}

const TEMPLATES: Record<Locale, InvitationTemplate> = {
  en: {
    actions: {
      project: 'shared a project with you on Daykeel',
      note: 'shared a note with you on Daykeel',
    },
    roles: { editor: 'You can view and edit it.', viewer: 'You can view it.' },
    quoteTitle: title => `“${title || 'Untitled'}”`,
    buildInstructions: (email, serverUrl) =>
      `Open the Daykeel app, sign in as ${email} and look under “Shared with me”. “Server address” on the sign-in screen must be ${serverUrl}\n\nIf you don’t know the sender, you can ignore this message.`,
  },
  ru: {
    actions: {
      project: 'открывает вам доступ к проекту в Daykeel',
      note: 'открывает вам доступ к заметке в Daykeel',
    },
    roles: {
      editor: 'Вам доступны просмотр и редактирование.',
      viewer: 'Вам доступен только просмотр.',
    },
    quoteTitle: title => `«${title || 'Без названия'}»`,
    buildInstructions: (email, serverUrl) =>
      `Откройте приложение Daykeel, войдите с адресом ${email} и загляните в раздел «Доступные мне». «Адрес сервера» на экране входа должен быть таким: ${serverUrl}\n\nЕсли вы не знаете отправителя, просто удалите это письмо.`,
  },
  es: {
    actions: {
      project: 'ha compartido un proyecto contigo en Daykeel',
      note: 'ha compartido una nota contigo en Daykeel',
    },
    roles: { editor: 'Puedes ver y editar su contenido.', viewer: 'Puedes ver su contenido.' },
    quoteTitle: title => `«${title || 'Sin título'}»`,
    buildInstructions: (email, serverUrl) =>
      `Abre la app Daykeel, inicia sesión con ${email} y busca en «Compartido conmigo». Al iniciar sesión, la «Dirección del servidor» debe ser ${serverUrl}\n\nSi no conoces al remitente, puedes ignorar este mensaje.`,
  },
};

export function buildInvitationMail(
  { ownerName, ownerEmail, itemType, email, role }: Share,
  title: string,
  locale: Locale,
  serverUrl: string,
): MailMessage {
  const { actions, roles, quoteTitle, buildInstructions } = TEMPLATES[locale];
  const name = toSingleLine(ownerName);
  // The name is free text, so the body always includes the owner's verified address.
  const sender = name ? `${name} (${ownerEmail})` : ownerEmail;
  return {
    to: email,
    subject: `${name || ownerEmail} ${actions[itemType]}`,
    text: [
      `${sender} ${actions[itemType]}: ${quoteTitle(toSingleLine(title))}. ${roles[role]}`,
      buildInstructions(email, serverUrl),
    ].join('\n\n'),
  };
}
