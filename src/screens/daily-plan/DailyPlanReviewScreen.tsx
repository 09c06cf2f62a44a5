// SCAFFOLD
import type { ReactNode } from 'react';
export function DailyPlanReviewScreen(): ReactNode {
  return null;
}
