// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const dailyPlanFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type DailyPlanFields = z.infer<typeof dailyPlanFieldsSchema>;
export const dailyPlanSchema = dailyPlanFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'DailyPlan' });
export type DailyPlan = z.infer<typeof dailyPlanSchema>;
