// SCAFFOLD
import type { ReactNode } from 'react';
export function GoogleCalendarCard(): ReactNode {
  return null;
}
