// SCAFFOLD
import type { ReactNode } from 'react';
export function BookingLinksScreen(): ReactNode {
  return null;
}
