import type { Event } from './events.dto.js';

/** `import` is a change that came from the connected calendar, and so must not be sent back to it. */
export type EventOrigin = 'user' | 'import';

export class EventSavedEvent {
  constructor(
    readonly event: Event,
    /** Undefined for a new event. */
    readonly previousEvent: Event | undefined,
    readonly origin: EventOrigin,
  ) {}
}

/** Published before the events' rows are deleted, so that handlers can detach their records. */
export class EventsPurgingEvent {
  constructor(readonly eventIds: string[]) {}
}
