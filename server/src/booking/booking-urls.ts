export function getBookingLinkUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}/booking/${slug}`;
}

/** The page on which a guest sees and cancels a booking. */
export function getCancellationUrl(publicUrl: string, guestToken: string): string {
  return `${publicUrl}/booking/manage/${guestToken}`;
}
