// SCAFFOLD
import type { ReactNode } from 'react';
export function CalendarSettingsCard(): ReactNode {
  return null;
}
