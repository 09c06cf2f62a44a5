import { z } from 'zod';
import type { ConsentCategory } from '../account/account.dto.js';
import { truncateText } from '../common/text.js';

/** One kind of model request. Each use case has a file of its own. */
export interface AiUseCase<Input, Result> {
  /** snake_case; sent as the name of the response schema. */
  name: string;
  instructions: string;
  resultSchema: z.ZodType<Result>;
  /** A typical input, with which an operator checks a model. */
  sampleInput: Input;
}

/** Records that improve the answer. They are left out without consent, and cut to fit the context. */
export interface OptionalContext {
  name: string;
  category: ConsentCategory;
  /** Most important first. */
  items: unknown[];
}

/** Text written by the model. Overlong text is cut instead of failing the request. */
export function createModelTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(text => truncateText(text, maxLength).trim());
}
