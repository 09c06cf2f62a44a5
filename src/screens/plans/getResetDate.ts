import type { Usage } from '../../api/types';

/** Usage months are UTC, so the date is the first of a month in every time zone. */
export function getResetDate(usage: Usage): string {
  return usage.resetsAt.slice(0, 'YYYY-MM-DD'.length);
}
