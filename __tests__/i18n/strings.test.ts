import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';
import * as strings from '../../src/i18n/strings';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenStrings(value, path) {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${path}.${key}`));
}

const listEntries = locale =>
  Object.entries(strings).flatMap(([feature, byLocale]) =>
    flattenStrings(byLocale[locale], feature),
  );
const listUnique = values => [...new Set(values)].sort();
const listBaseKeys = locale =>
  listUnique(listEntries(locale).map(([key]) => key.replace(PLURAL_SUFFIX, '')));
const listPlaceholders = locale =>
  listUnique(
    listEntries(locale).flatMap(([key, text]) =>
      (text.match(/{{(?!count\b)\w+/g) ?? []).map(name => key.replace(PLURAL_SUFFIX, '') + name),
    ),
  );

describe.each(['ru', 'es'])('%s', locale => {
  it('has the same keys as English', () => {
    expect(listBaseKeys(locale)).toEqual(listBaseKeys('en'));
  });

  it('has the same placeholders as English', () => {
    expect(listPlaceholders(locale)).toEqual(listPlaceholders('en'));
  });
});

it.each([
  ['en', ['one', 'other']],
  ['ru', ['one', 'few', 'many', 'other']],
  ['es', ['one', 'many', 'other']],
])('gives every plural in %s the forms %j', (locale, forms) => {
  const pluralKeys = listEntries(locale)
    .map(([key]) => key)
    .filter(key => PLURAL_SUFFIX.test(key));

  expect(listUnique(pluralKeys)).toEqual(
    listUnique(
      pluralKeys.flatMap(key => forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))),
    ),
  );
});

it.each([
  ['en', 'US', false, 'Fri, Jan 22 5:00\u00a0PM'],
  ['en', 'GB', true, 'Fri 22 Jan 17:00'],
  ['ru', 'RU', true, 'Пт, 22 янв. 17:00'],
  ['es', 'ES', true, 'Vie 22 ene 17:00'],
])('formats a due time for %s in %s', (locale, country, uses24HourClock, expectedText) => {
  const { formatDue } = createFormatters(
    { locale, country, uses24HourClock },
    createI18n(locale).t,
    '2027-01-12',
  );

  expect(formatDue({ dueDate: '2027-01-22', dueTime: '17:00' })).toBe(expectedText);
});

it.each([
  ['1:30', 'Mover a la 1:30'],
  ['13:30', 'Mover a las 13:30'],
])('gives the time %s its Spanish article', (time, expectedText) => {
  expect(createI18n('es').t('dailyPlan.moveTo', { time })).toBe(expectedText);
});
