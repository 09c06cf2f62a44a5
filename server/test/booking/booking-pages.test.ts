import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AvailabilityService } from '../../src/booking/availability.service.js';
import {
  BOOKING_DATE,
  createBooking,
  createLink,
  getInstant,
} from '../support/booking-fixtures.js';
import { findElements, getLinkPage, listTexts } from '../support/guest-pages.js';
import { useTestServer } from '../support/test-server.js';

const MARKUP = '"><mark>Ada</mark> & Co';

const server = useTestServer({ LOG_LEVEL: 'silent' });
let owner, link;
beforeEach(async () => {
  owner = await server.createUser({ name: 'Sam' });
  link = await createLink(owner);
});

const updateLink = fields => owner.updateRecord('/booking-links', link.id, fields);
const listFieldValues = response =>
  findElements(response, '.field input').map(input => input.value);

const getPage = (query, acceptLanguage) => getLinkPage(server, link, query, acceptLanguage);

function submitForm(fields = {}) {
  return server.http
    .post(`/booking/${link.slug}/form`)
    .type('form')
    .send({ start: getInstant('10:00'), guestName: 'Ada', guestContact: '555 0100', ...fields })
    .redirects(1);
}

describe('the link page', () => {
  it.each([
    [undefined, ['09:00', '10:00', '11:00']],
    ['Asia/Kolkata', ['14:30', '15:30', '16:30']],
    ['Pacific/Honolulu', ['23:00']],
    ['Mars/Olympus', ['09:00', '10:00', '11:00']],
  ])("shows the first day's slots for tz %s", async (tz, expectedTimes) => {
    expect(listTexts(await getPage({ tz }), '.slots label')).toEqual(expectedTimes);
  });

  it.each([
    ['ru-RU,ru;q=0.9,en;q=0.8', 'Записаться'],
    ['de,es-419;q=0.8', 'Reservar'],
    ['en;q=0.5,es', 'Reservar'],
    ['de', 'Book'],
    ['en-?', 'Book'],
  ])('follows Accept-Language %s', async (acceptLanguage, expectedLabel) => {
    expect(listTexts(await getPage({}, acceptLanguage), '#submit-button')).toEqual([expectedLabel]);
  });

  it('opens on the first free day after a long absence', async () => {
    await updateLink({ toDate: '2099-12-31' });
    await owner.createRecord('/events', { start: BOOKING_DATE, end: '2099-06-01' });

    const [day] = findElements(await getPage(), '[aria-current="date"]');

    expect(day.id).toBe('day-2099-06-01');
  });

  it("reveals neither the owner's address and id nor the events", async () => {
    await owner.createRecord('/events', { title: 'Dentist', start: getInstant('10:00') });

    expect((await getPage()).text).not.toMatch(new RegExp(`${owner.email}|${owner.id}|Dentist`));
  });

  it('has no URL of another host', async () => {
    expect((await getPage()).text).not.toMatch(/https?:|["(]\/\//);
  });

  it.each(['en-US', 'ru', 'es-MX'])(
    'stays under 50 kB in %s with the most slots that a day can have',
    async acceptLanguage => {
      await updateLink({
        durationMin: 5,
        dayStart: '00:00',
        dayEnd: '23:59',
        toDate: '2099-12-31',
      });

      expect(Buffer.byteLength((await getPage({}, acceptLanguage)).text)).toBeLessThan(50_000);
    },
  );

  it.each([
    ['Booking is paused', { active: false }],
    ['This link has expired', { fromDate: '2026-01-01', toDate: '2026-01-31' }],
    ['No free times', { weekdays: ['SU'] }],
  ])('says "%s" for %j', async (expectedHeading, fields) => {
    await updateLink(fields);

    expect(listTexts(await getPage(), 'h2')).toEqual([expectedHeading]);
  });

  it.each(['unknown', '%00', 'manage/unknown'])('is a 404 page at /booking/%s', async path => {
    const response = await server.http.get(`/booking/${path}`).expect(404);

    expect(listTexts(response, 'h1')).toEqual(['This link doesn’t work']);
  });

  it('is an error page when the server fails', async () => {
    vi.spyOn(server.app.get(AvailabilityService), 'findFirstSlot').mockRejectedValueOnce(
      new Error('Connection terminated'),
    );

    expect(listTexts(await getPage().expect(500), 'h1')).toEqual(['Something went wrong']);
  });
});

describe('the form', () => {
  it('redirects to the confirmation', async () => {
    expect(listTexts(await submitForm(), 'h1')).toEqual(['You’re booked']);
  });

  it('says that a taken slot is no longer available', async () => {
    await createBooking(server, link);

    const response = await submitForm().expect(409);

    expect(listTexts(response, '[role="alert"]')[0]).toContain('slot is no longer available');
  });

  it('keeps the input when the slot was taken', async () => {
    await createBooking(server, link);

    expect(listFieldValues(await submitForm())).toEqual(['Ada', '555 0100']);
  });

  it('keeps the input when the only slot was taken', async () => {
    await updateLink({ dayStart: '10:00', dayEnd: '11:00' });
    await createBooking(server, link);

    expect(listFieldValues(await submitForm())).toEqual(['Ada', '555 0100']);
  });

  it('offers the calendar file on the confirmation', async () => {
    const [calendarLink] = findElements(await submitForm(), 'a.button');

    const response = await server.http.get(calendarLink.href);

    expect(response.text).toContain('DTSTART:20990302T100000Z');
  });

  it('shows the error of a blank field beside it', async () => {
    const response = await submitForm({ guestName: '  ' }).expect(400);

    expect(listTexts(response, '.field-error')).toEqual(['Enter your name.', '']);
  });

  it.each([
    ['ada@example', 400],
    ['ada@example.test, eve@example.test', 400],
    ['ada@example.test', 200],
    ['Telegram @ada', 200],
  ])('answers guestContact "%s" with status %i', async (guestContact, expectedStatus) => {
    expect((await submitForm({ guestContact })).status).toBe(expectedStatus);
  });
});

describe('markup', () => {
  beforeEach(async () => {
    await updateLink({ title: MARKUP });
    await owner.http.patch('/account').send({ name: MARKUP });
  });

  it('stays text on the link page', async () => {
    const response = await getPage();

    expect(listTexts(response, 'h1, mark')).toEqual([MARKUP]);
  });

  it('stays text in repeated input', async () => {
    const response = await submitForm({ start: '', guestName: MARKUP, guestContact: MARKUP });

    expect(listFieldValues(response)).toEqual([MARKUP, MARKUP]);
  });

  it('stays text on the confirmation', async () => {
    const response = await submitForm({ guestName: MARKUP });

    expect(listTexts(response, '.row, mark')).toEqual([
      `${MARKUP} ${MARKUP}`,
      expect.any(String),
      `${MARKUP} 555 0100`,
    ]);
  });
});
