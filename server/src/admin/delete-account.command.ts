import { z } from 'zod';
import { AccountDeletionService } from '../account-deletion/account-deletion.service.js';
import { emailSchema } from '../common/schemas.js';
import { type AdminCommand, parseOptions } from './admin-command.js';
import { getUserByEmail } from './get-user-by-email.js';

const optionsSchema = z.object({ email: emailSchema });

export const deleteAccountCommand: AdminCommand = {
  name: 'delete-account',
  usage: '--email <address>',
  async run(app, args) {
    const { email } = parseOptions(optionsSchema, args);
    const user = await getUserByEmail(app, email);
    await app.get(AccountDeletionService).deleteAccount(user.id);
    console.log(`Deleted ${email}. The worker removes its rows and files.`);
  },
};
