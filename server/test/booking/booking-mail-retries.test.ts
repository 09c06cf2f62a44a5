import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createBooking, createLink, getInstant, receiveMail } from '../support/booking-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });
let owner, link, guestEmail;

// Both mails are delivered but their jobs do not complete, as when a worker is killed after sending.
beforeEach(async () => {
  guestEmail = `${randomUUID()}@example.test`;
  owner = await server.createUser();
  link = await createLink(owner);
  await createBooking(server, link, { guestContact: guestEmail });
  server.fakes.smtp.isFailingAfterDelivery = true;
  await server.runDueJobs();
  server.fakes.smtp.isFailingAfterDelivery = false;
});

const listMessageIds = async email =>
  (await receiveMail(server, email)).map(message => message.messageId);

it.each([
  ['owner', () => owner.email],
  ['guest', () => guestEmail],
])("repeats the Message-ID when the job of the %s's mail runs again", async (_role, getEmail) => {
  const [firstId, ...repeatedIds] = await listMessageIds(getEmail());

  expect(repeatedIds).toEqual([firstId]);
});

it('uses a new Message-ID when the booking has moved before the job runs again', async () => {
  const [event] = await owner.listRecords('/events');

  await owner.updateRecord('/events', event.id, {
    start: getInstant('14:00'),
    end: getInstant('15:00'),
  });

  expect(new Set(await listMessageIds(guestEmail)).size).toBe(2);
});

it('gives each mail of two bookings a Message-ID of its own', async () => {
  await createBooking(server, link, { guestContact: guestEmail, start: getInstant('11:00') });

  const messageIds = [
    ...(await listMessageIds(owner.email)),
    ...(await listMessageIds(guestEmail)),
  ];

  expect(new Set(messageIds).size).toBe(4);
});
