import { Injectable } from '@nestjs/common';
import { differenceInHours } from 'date-fns/differenceInHours';
import Holidays, { type HolidaysTypes } from 'date-holidays';
import { ApiError } from '../common/api-error.js';
import { addDaysToDate } from '../common/zoned-time.js';
import type { CountryList, CountryQuery, HolidayList, HolidayQuery } from './holidays.dto.js';

@Injectable()
export class HolidaysService {
  private readonly countryCodes = Object.keys(new Holidays().getCountries());

  listCountries({ locale }: CountryQuery): CountryList {
    const names = new Intl.DisplayNames(locale, { type: 'region' });
    const countries = this.countryCodes.map(code => ({ code, name: names.of(code) ?? code }));
    const collator = new Intl.Collator(locale);
    return { items: countries.toSorted((left, right) => collator.compare(left.name, right.name)) };
  }

  /** Nationwide public holidays, with one item for each day of a longer one. */
  listHolidays({ country, year, locale }: HolidayQuery): HolidayList {
    if (!this.countryCodes.includes(country)) {
      throw new ApiError('validation_failed', `country ${country} has no holiday data`);
    }
    const calendar = new Holidays(country, { languages: [locale, 'en'], types: ['public'] });
    // A holiday that begins in December can last into the requested year.
    const items = [...calendar.getHolidays(year - 1), ...calendar.getHolidays(year)]
      .flatMap(holiday => listDates(holiday).map(date => ({ country, date, name: holiday.name })))
      .filter(({ date }) => date.startsWith(String(year)));
    return { items };
  }
}

function listDates({ date, start, end }: HolidaysTypes.Holiday): string[] {
  // The extra hour makes up for a day that DST shortens.
  const dayCount = Math.max(Math.floor((differenceInHours(end, start) + 1) / 24), 1);
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(date.slice(0, 10), index));
}
