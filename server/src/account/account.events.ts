import type { User } from './account.dto.js';

export class UserSignedInEvent {
  constructor(readonly user: User) {}
}

export class UserUpdatedEvent {
  constructor(
    readonly user: User,
    readonly previousUser: User,
  ) {}
}

/** Handlers end every access to or through the account. Its rows and files are removed later, by a job. */
export class AccountDeletingEvent {
  constructor(readonly user: User) {}
}
