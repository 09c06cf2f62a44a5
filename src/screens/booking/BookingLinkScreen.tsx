// SCAFFOLD
import type { ReactNode } from 'react';
export function BookingLinkScreen(): ReactNode {
  return null;
}
