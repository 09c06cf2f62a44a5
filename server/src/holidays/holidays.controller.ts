import { Controller, Get, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import {
  type CountryList,
  countryListSchema,
  type CountryQuery,
  countryQuerySchema,
  type HolidayList,
  holidayListSchema,
  type HolidayQuery,
  holidayQuerySchema,
} from './holidays.dto.js';
import { HolidaysService } from './holidays.service.js';

@ApiBearerAuth()
@Controller('holidays')
export class HolidaysController {
  constructor(private readonly service: HolidaysService) {}

  @Get()
  @ApiOkResponse({ standardSchema: holidayListSchema })
  listHolidays(@Query({ schema: holidayQuerySchema }) query: HolidayQuery): HolidayList {
    return this.service.listHolidays(query);
  }

  @Get('countries')
  @ApiOkResponse({ standardSchema: countryListSchema })
  listCountries(@Query({ schema: countryQuerySchema }) query: CountryQuery): CountryList {
    return this.service.listCountries(query);
  }
}
