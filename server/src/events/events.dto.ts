// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const eventFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type EventFields = z.infer<typeof eventFieldsSchema>;
export const eventSchema = eventFieldsSchema.extend(recordMetadataShape).meta({ id: 'Event' });
export type Event = z.infer<typeof eventSchema>;
