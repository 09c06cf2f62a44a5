/** The fields, of any entity, that hold text that a user wrote. */
const TEXT_FIELD_NAMES = [
  'title',
  'name',
  'goal',
  'description',
  'notes',
  'location',
  'url',
  'instructions',
  'input',
  'text',
];

export function getRecordTitle(record: object | null | undefined): string {
  const { title, name } = { ...record } as { title?: string; name?: string };
  return title ?? name ?? '';
}

/** Joins the user's text in a record or in a mutation's fields, including text in lists such as note blocks. */
export function extractUserText(fields: object): string {
  const valuesByName = new Map<string, unknown>(Object.entries(fields));
  const ownTexts = TEXT_FIELD_NAMES.map(name => valuesByName.get(name));
  const listItems = [...valuesByName.values()].filter(Array.isArray).flat();
  const nestedTexts = listItems.filter(item => item instanceof Object).map(extractUserText);
  return [...ownTexts, ...nestedTexts].filter(Boolean).join('\n');
}
