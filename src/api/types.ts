import type { components } from './schema';

export type Schemas = components['schemas'];

export type Booking = Schemas['Booking'];
export type BookingLink = Schemas['BookingLink'];
export type CalendarEvent = Schemas['Event'];
export type Capabilities = Schemas['Capabilities'];
export type KnowledgeBase = Schemas['KnowledgeBase'];
export type KnowledgeItem = Schemas['KnowledgeItem'];
export type Mutation = Schemas['Mutation'];
export type Note = Schemas['Note'];
export type NoteBlock = Schemas['NoteBlock'];
export type NoteVersion = Schemas['NoteVersion'];
export type Project = Schemas['Project'];
export type Share = Schemas['Share'];
export type Task = Schemas['Task'];
export type Usage = Schemas['Usage'];
export type User = Schemas['User'];

export type ConsentCategory = User['aiConsentCategories'][number];
export type Locale = User['locale'];

/** The token is stored with the server that issued it, so that it is never sent to another. */
export type Session = Schemas['Session'] & { serverUrl: string };
