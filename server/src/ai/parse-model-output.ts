import { z } from 'zod';

type ParsedOutput<Result> =
  { isValid: true; result: Result } | { isValid: false; errorMessage: string };

/** Extracts and validates the JSON object in a reply, which may follow reasoning or sit in a Markdown fence. */
export function parseModelOutput<Result>(
  content: string,
  schema: z.ZodType<Result>,
): ParsedOutput<Result> {
  // Some servers leave only the closing tag. A reply that starts as JSON may quote the tag in a string.
  const jsonText = content.trimStart().startsWith('{')
    ? content
    : content.replace(/^.*?<\/think>/s, '');
  let json: unknown;
  try {
    json = JSON.parse(jsonText.slice(jsonText.indexOf('{'), jsonText.lastIndexOf('}') + 1));
  } catch {
    return { isValid: false, errorMessage: 'It was not one complete JSON object.' };
  }
  const parsed = schema.safeParse(json);
  return parsed.success
    ? { isValid: true, result: parsed.data }
    : { isValid: false, errorMessage: z.prettifyError(parsed.error) };
}
