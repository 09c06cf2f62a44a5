import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking, createLink } from '../support/booking-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('the 601st GET request of a minute from one IP address', () => {
  let linkPath, booking;
  beforeEach(async () => {
    const link = await createLink(await server.createUser());
    linkPath = `/booking/${link.slug}`;
    booking = await createBooking(server, link);
    await server.http.get(linkPath).expect(200);
    await server.database.query('UPDATE rate_limits SET hit_count = 599');
    await server.http.get(linkPath).expect(200);
  });

  it.each([
    ['the link page', () => linkPath],
    ['the slots', () => `${linkPath}/slots`],
    ['the booking page', () => booking.pagePath],
    ['the iCalendar file', () => `${booking.pagePath}/ics`],
  ])('returns 429 for %s', async (_name, getPath) => {
    expect((await server.http.get(getPath())).status).toBe(429);
  });

  it('renders a page that tells the guest to wait', async () => {
    expect((await server.http.get(linkPath)).text).toContain('Wait a minute and reload this page.');
  });
});
