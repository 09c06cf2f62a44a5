import type { LimitName } from '../../server/src/domain/tiers';
import type { Usage } from '../api/types';

/** The server sends no change when a month ends, so the monthly counters of an older record read as zero. */
export function getCurrentUsage(usage: Usage, now: Date): Usage {
  if (now.toISOString() < usage.resetsAt) {
    return usage;
  }
  const resetsAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString();
  return { ...usage, aiRequests: 0, transcriptionMinutes: 0, resetsAt };
}

export function isLimitReached(usage: Usage, limitName: LimitName, now: Date): boolean {
  return getCurrentUsage(usage, now)[limitName] >= usage.limits[limitName];
}
