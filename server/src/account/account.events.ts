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
