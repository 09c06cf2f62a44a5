import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toDateString } from '../domain/dates';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;
let currentMinute = new Date(0);

function getCurrentMinute(): Date {
  const minuteStartMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  if (minuteStartMs !== currentMinute.getTime()) {
    currentMinute = new Date(minuteStartMs);
  }
  return currentMinute;
}

/** Notifies at the start of each minute, and on foreground because timers pause in the background. */
function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const handleTick = (): void => {
    clearTimeout(timer);
    scheduleTick();
    listeners.forEach(listener => listener());
  };
  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  stopClock ??= startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopClock?.();
      stopClock = undefined;
    }
  };
}

/** Re-renders only when the result of `select`, a primitive, changes with the time. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getCurrentMinute()));
}

/** The current time, rounded down to the minute. */
export function useNow(): Date {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

export function useToday(): string {
  return useClockValue(toDateString);
}
