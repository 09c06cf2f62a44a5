import type { Booking, BookingLink } from '../../api/types';
import { compareStrings, groupByKey } from '../../domain/collections';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

const listLinks = memoizeLatest((links: Tables['bookingLink']) =>
  [...links.values()]
    .filter(link => link.deletedAt === null)
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

const groupBookingsByLink = memoizeLatest((bookings: Tables['booking']) =>
  groupByKey(
    [...bookings.values()].sort((left, right) => compareStrings(left.start, right.start)),
    booking => booking.linkId,
  ),
);

/** Newest first. */
export function selectBookingLinks(state: WorkspaceState): BookingLink[] {
  return listLinks(state.records.bookingLink);
}

export function selectBookingLink(
  state: WorkspaceState,
  linkId: string | undefined,
): BookingLink | undefined {
  return selectBookingLinks(state).find(link => link.id === linkId);
}

/** Earliest first, including past and cancelled bookings. */
export function selectLinkBookings(state: WorkspaceState, linkId: string): Booking[] {
  return groupBookingsByLink(state.records.booking).get(linkId) ?? [];
}
