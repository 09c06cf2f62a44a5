import type { components } from './schema';

export type Schemas = components['schemas'];

export type Capabilities = Schemas['Capabilities'];
export type Mutation = Schemas['Mutation'];
export type Project = Schemas['Project'];
export type Share = Schemas['Share'];
export type Task = Schemas['Task'];
export type Usage = Schemas['Usage'];
export type User = Schemas['User'];

export type ConsentCategory = User['aiConsentCategories'][number];
export type Locale = User['locale'];

/** The token is stored with the server that issued it, so that it is never sent to another. */
export type Session = Schemas['Session'] & { serverUrl: string };
