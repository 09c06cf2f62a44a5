import { useState } from 'react';
import { getMinuteOfDay } from '../../domain/dates';
import { getGapMin } from '../../domain/planning/busyTime';
import { useClockValue, useToday } from '../../utils/useNow';
import { useBusyIntervals } from '../daily-plan/useBusyIntervals';

/** Minutes, the gap before the next event, or null for no limit. */
export type FreeTimeChoice = number | 'gap' | null;

export interface FreeTime {
  choice: FreeTimeChoice;
  setChoice: (choice: FreeTimeChoice) => void;
  gapMin: number | null;
  freeMin: number | null;
}

export function useFreeTime(initialChoice: FreeTimeChoice = 'gap'): FreeTime {
  const [choice, setChoice] = useState(initialChoice);
  const busyIntervals = useBusyIntervals(useToday());
  const gapMin = getGapMin(busyIntervals, useClockValue(getMinuteOfDay));
  return { choice, setChoice, gapMin, freeMin: choice === 'gap' ? gapMin : choice };
}
