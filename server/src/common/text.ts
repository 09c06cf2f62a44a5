/** PostgreSQL stores neither NUL nor a lone surrogate. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Sanitizes after slicing, which can split a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return sanitizeText(text.slice(0, maxLength));
}

export function truncateWithEllipsis(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength).trimEnd()}…` : text;
}

/** Removes line breaks, so that `text` cannot add a line to a mail or an iCalendar file. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
