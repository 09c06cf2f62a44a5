import { fileURLToPath } from 'node:url';

/** Development values of the required settings. The fake SMTP server replaces SMTP_URL. */
export const DEFAULT_SETTINGS = {
  DATABASE_URL: process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/daykeel',
  APP_SECRET: 'development-secret-never-use-in-production',
  PUBLIC_URL: 'http://localhost:3000',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Daykeel <hello@daykeel.test>',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
  LOG_LEVEL: 'warn',
};
