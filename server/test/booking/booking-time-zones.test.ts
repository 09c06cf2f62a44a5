import { beforeAll, expect, it } from 'vitest';
import { createLink } from '../support/booking-fixtures.js';
import { getLinkPage, listTexts } from '../support/guest-pages.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let link;
beforeAll(async () => {
  link = await createLink(await server.createUser(), { toDate: '2099-12-31' });
});

const listOptions = async (selector, query, acceptLanguage) =>
  listTexts(await getLinkPage(server, link, query, acceptLanguage), selector);

it.each([
  ['Europe/Kyiv', 'en', 'Kyiv (GMT+2)'],
  ['Europe/Kiev', 'en', 'Kyiv (GMT+2)'],
  ['Europe/Moscow', 'ru', 'Москва (GMT+3)'],
  ['America/New_York', 'es', 'Nueva York (GMT−5)'],
  ['Asia/Calcutta', 'en', 'Delhi (GMT+5:30)'],
  ['Europe/London', 'en', 'London (GMT)'],
  ['Europe/Vienna', 'es', 'Hora de Europa central (GMT+1)'],
  ['Etc/GMT+8', 'en', 'GMT−8'],
])('labels tz %s in language %s as "%s"', async (tz, language, expectedLabel) => {
  expect(await listOptions('option[selected]', { tz }, language)).toEqual([expectedLabel]);
});

it('shows the offset on the selected date', async () => {
  const query = { tz: 'Europe/Madrid', date: '2099-07-01' };

  expect(await listOptions('option[selected]', query)).toEqual(['Madrid (GMT+2)']);
});

it('lists a zone once when tz is its former identifier', async () => {
  const labels = await listOptions('option', { tz: 'Europe/Kiev' });

  expect(labels.filter(label => /^K(yi|ie)v/.test(label))).toEqual(['Kyiv (GMT+2)']);
});

it('orders the zones from west to east', async () => {
  expect((await listOptions('option')).slice(0, 4)).toEqual([
    'Pago Pago (GMT−11)',
    'Honolulu (GMT−10)',
    'Anchorage (GMT−9)',
    'Los Angeles (GMT−8)',
  ]);
});

it('has a Russian name and a valid offset for every city', async () => {
  const labels = await listOptions('option', {}, 'ru');

  expect(labels.filter(label => !/^[А-яё -]+ \(GMT([+−][\d:]+)?\)$/.test(label))).toEqual([
    'UTC (GMT)',
  ]);
});
