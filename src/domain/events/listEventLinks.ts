import type { CalendarEvent } from '../../api/types';

/** Captures the host. Closing punctuation belongs to the sentence, not to the URL. */
const URL_PATTERN =
  /https?:\/\/(?:[^\s/?#\\]*@)?([\wÀ-ӿ.-]*[\wÀ-ӿ])(?:[:/?#][^\s<>"]*[^\s<>".,;:!?)])?/gi;
/** An invitation's first links join the meeting; later ones are dial-in lists and help pages. */
const MAX_LINK_COUNT = 2;

interface EventLink {
  url: string;
  host: string;
}

/** The first web link of each host in the location and the notes. */
export function listEventLinks({
  location,
  notes,
}: Pick<CalendarEvent, 'location' | 'notes'>): EventLink[] {
  const links = [...[location, notes].join('\n').matchAll(URL_PATTERN)].map(([url, host = '']) => ({
    url,
    host,
  }));
  return links
    .filter((link, index) => links.findIndex(({ host }) => host === link.host) === index)
    .slice(0, MAX_LINK_COUNT);
}
