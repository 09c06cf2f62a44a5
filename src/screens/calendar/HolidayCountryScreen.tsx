// SCAFFOLD
import type { ReactNode } from 'react';
export function HolidayCountryScreen(): ReactNode {
  return null;
}
