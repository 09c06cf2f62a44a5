import {
  Body,
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Query,
  Res,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import { ApiExcludeEndpoint, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../../common/request.decorators.js';
import { pathSecretSchema } from '../bookings.dto.js';
import { GuestRateLimitGuard } from '../guest-rate-limit.guard.js';
import { CurrentGuest, type Guest } from '../guest.decorator.js';
import { ErrorPageFilter } from './error-page.filter.js';
import {
  type BookingForm,
  bookingFormSchema,
  type LinkPageQuery,
  linkPageQuerySchema,
} from './link-page.dto.js';
import { LinkPageService } from './link-page.service.js';
import { getUrlPath, sendPage } from './send-page.js';

@Public()
@UseFilters(ErrorPageFilter)
@Controller('booking/:slug')
export class LinkPageController {
  constructor(private readonly service: LinkPageService) {}

  @Get()
  @UseGuards(GuestRateLimitGuard)
  @ApiOkResponse({ description: 'The guest page', content: { 'text/html': {} } })
  async getLinkPage(
    @Param('slug', { schema: pathSecretSchema }) slug: string,
    @Query({ schema: linkPageQuerySchema }) query: LinkPageQuery,
    @CurrentGuest() guest: Guest,
    @Res() response: Response,
  ): Promise<void> {
    sendPage(response, await this.service.buildPage(slug, guest, query));
  }

  @Post('form')
  @ApiExcludeEndpoint()
  async submitForm(
    @Param('slug', { schema: pathSecretSchema }) slug: string,
    @Body({ schema: bookingFormSchema }) form: BookingForm,
    @CurrentGuest() guest: Guest,
    @Res() response: Response,
  ): Promise<void> {
    const result = await this.service.submitForm(slug, guest, form);
    if ('cancellationUrl' in result) {
      response.redirect(HttpStatus.SEE_OTHER, getUrlPath(result.cancellationUrl));
    } else {
      sendPage(response, result);
    }
  }
}
