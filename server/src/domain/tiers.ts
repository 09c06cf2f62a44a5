export const TIERS = ['free', 'starter', 'pro', 'max'] as const;
export type Tier = (typeof TIERS)[number];

export const LIMIT_NAMES = ['aiRequests', 'transcriptionMinutes', 'storageMb'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

export const MB_PER_GB = 1024;

export const TIER_LIMITS: Record<Tier, Record<LimitName, number>> = {
  free: { aiRequests: 50, transcriptionMinutes: 30, storageMb: 500 },
  starter: { aiRequests: 300, transcriptionMinutes: 120, storageMb: 5 * MB_PER_GB },
  pro: { aiRequests: 1500, transcriptionMinutes: 600, storageMb: 25 * MB_PER_GB },
  max: { aiRequests: 6000, transcriptionMinutes: 2000, storageMb: 100 * MB_PER_GB },
};
