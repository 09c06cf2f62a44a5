export type Role = 'viewer' | 'editor' | 'owner';

const ROLE_RANKS: Record<Role, number> = { viewer: 1, editor: 2, owner: 3 };

export function hasRole(role: Role | undefined, minimumRole: Role): boolean {
  return role !== undefined && ROLE_RANKS[role] >= ROLE_RANKS[minimumRole];
}
