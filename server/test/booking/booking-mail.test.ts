import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBooking,
  createLink,
  getIcsLines,
  receiveMail,
  submitBooking,
} from '../support/booking-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner, guestEmail;
beforeEach(async () => {
  guestEmail = `${randomUUID()}@example.test`;
  owner = await server.createUser({ name: 'Sam', locale: 'es', tz: 'Europe/Madrid' });
});

describe('a new booking', () => {
  let cancellationUrl, ownerMessage, guestMessage;
  beforeEach(async () => {
    const link = await createLink(owner, { tz: 'UTC' });
    const response = await submitBooking(server, link, {
      guestContact: guestEmail,
      tz: 'Europe/Moscow',
    }).set('Accept-Language', 'ru-RU');
    ({ cancellationUrl } = response.body);
    [ownerMessage] = await receiveMail(server, owner.email);
    [guestMessage] = await receiveMail(server, guestEmail);
  });

  it("mails the owner in the owner's language and zone", () => {
    expect(ownerMessage.text).toContain('Lunes, 2 de marzo de 2099\n11:00 – 12:00');
  });

  it("gives the owner the guest's contact", () => {
    expect(ownerMessage.text).toContain(`Ada, ${guestEmail}`);
  });

  it("mails the guest in the guest's language and zone", () => {
    expect(guestMessage.text).toMatch(/Понедельник, 2 марта 2099\sг\.\n13:00 – 14:00/);
  });

  it("names the guest's zone", () => {
    expect(guestMessage.text).toContain('14:00, Москва (GMT+3)');
  });

  it('gives the guest a cancellation link', () => {
    expect(guestMessage.text).toContain(cancellationUrl);
  });

  it('attaches a calendar file for the guest', () => {
    expect(getIcsLines(guestMessage)).toEqual(
      expect.arrayContaining([
        'SUMMARY:Intro call · Sam',
        'DTSTART:20990302T100000Z',
        'DTEND:20990302T110000Z',
      ]),
    );
  });

  it("does not give the guest the owner's address", () => {
    expect(JSON.stringify([guestMessage, getIcsLines(guestMessage)])).not.toContain(owner.email);
  });
});

describe("markup in a title and a guest's name", () => {
  let ownerMessage, guestMessage;
  beforeEach(async () => {
    const link = await createLink(owner, { title: '<b>Q1; Q2, Q3</b>\rEND:VEVENT', tz: 'UTC' });
    await createBooking(server, link, {
      guestName: '<i>Ada</i>\r\nCc: eve@example.test',
      guestContact: guestEmail,
    });
    [ownerMessage] = await receiveMail(server, owner.email);
    [guestMessage] = await receiveMail(server, guestEmail);
  });

  it('stays text in the subject', () => {
    expect(ownerMessage.subject).toBe(
      'Nueva reserva: <b>Q1; Q2, Q3</b> END:VEVENT · <i>Ada</i> Cc: eve@example.test',
    );
  });

  it('stays text in the body', () => {
    expect(ownerMessage.text).toContain('<b>Q1; Q2, Q3</b> END:VEVENT · <i>Ada</i>');
    expect([ownerMessage.html, guestMessage.html]).toEqual([undefined, undefined]);
  });

  it('stays text in the calendar file', () => {
    expect(getIcsLines(guestMessage)).toEqual(
      expect.arrayContaining([
        'SUMMARY:<b>Q1\\; Q2\\, Q3</b> END:VEVENT · Sam',
        expect.stringContaining('DESCRIPTION:Guest: <i>Ada</i> Cc: eve@example.test\\n'),
      ]),
    );
  });
});

it('sends no confirmation to a contact that lists several addresses', async () => {
  const link = await createLink(owner, { tz: 'UTC' });

  await createBooking(server, link, { guestContact: `${guestEmail}, eve@example.test` });

  expect(await receiveMail(server, guestEmail)).toEqual([]);
});
