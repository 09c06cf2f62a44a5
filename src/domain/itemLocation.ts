/** A position inside a knowledge item. A document has pages, and a recording has seconds. */
export interface ItemLocation {
  page?: number | null;
  startSec?: number | null;
}

/** The index of the first section of the page or timed segment that contains `location`, or else 0. */
export function findSectionIndex(sections: ItemLocation[], location: ItemLocation): number {
  const offsets = sections.map(getOffset);
  const sectionOffset = offsets.filter(offset => offset <= getOffset(location)).at(-1);
  return sectionOffset === undefined ? 0 : offsets.indexOf(sectionOffset);
}

export function isLocationBefore(location: ItemLocation, other: ItemLocation): boolean {
  return getOffset(location) < getOffset(other);
}

function getOffset({ page, startSec }: ItemLocation): number {
  return page ?? startSec ?? 0;
}
