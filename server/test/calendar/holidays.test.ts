import { beforeAll, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;
beforeAll(async () => {
  user = await server.createUser();
});

async function listDates(country) {
  const holidays = await user.listRecords('/holidays', { country, year: 2027 });
  return holidays.map(holiday => holiday.date);
}

it('names a holiday in the requested language', async () => {
  const holidays = await user.listRecords('/holidays', { country: 'US', year: 2027, locale: 'es' });

  expect(holidays[0]).toEqual({ country: 'US', date: '2027-01-01', name: 'Año Nuevo' });
});

it('lists each day of a multi-day holiday', async () => {
  expect((await listDates('RU')).slice(0, 8)).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map(day => `2027-01-0${day}`),
  );
});

it('omits observances', async () => {
  expect(await listDates('US')).not.toContain('2027-02-14');
});

it.each([
  { country: 'ZZ', year: 2027 },
  { country: 'US', year: 99_999 },
])('returns 400 for %o', async query => {
  expect((await user.http.get('/holidays').query(query)).status).toBe(400);
});

it('sorts countries by their names in the requested language', async () => {
  const countries = await user.listRecords('/holidays/countries', { locale: 'ru' });

  expect(countries.slice(0, 2)).toEqual([
    { code: 'AU', name: 'Австралия' },
    { code: 'AT', name: 'Австрия' },
  ]);
});
