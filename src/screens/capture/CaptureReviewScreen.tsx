// SCAFFOLD
import type { ReactNode } from 'react';
export function CaptureReviewScreen(): ReactNode {
  return null;
}
