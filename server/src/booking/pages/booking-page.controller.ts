import {
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Res,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../../common/request.decorators.js';
import { pathSecretSchema } from '../bookings.dto.js';
import { GuestRateLimitGuard } from '../guest-rate-limit.guard.js';
import { CurrentGuest, type Guest } from '../guest.decorator.js';
import { ICS_CONTENT_TYPE, ICS_FILE_NAME } from '../mail/build-ics-file.js';
import { BookingPageService } from './booking-page.service.js';
import { ErrorPageFilter } from './error-page.filter.js';
import { sendPage } from './send-page.js';

const TokenParam = (): ParameterDecorator => Param('token', { schema: pathSecretSchema });

@Public()
@ApiExcludeController()
@UseFilters(ErrorPageFilter)
@Controller('booking/manage/:token')
export class BookingPageController {
  constructor(private readonly service: BookingPageService) {}

  @Get()
  @UseGuards(GuestRateLimitGuard)
  async getBookingPage(
    @TokenParam() guestToken: string,
    @CurrentGuest() guest: Guest,
    @Res() response: Response,
  ): Promise<void> {
    sendPage(response, await this.service.buildPage(guestToken, guest.languageTag));
  }

  @Get('ics')
  @UseGuards(GuestRateLimitGuard)
  async getIcsFile(@TokenParam() guestToken: string, @Res() response: Response): Promise<void> {
    const content = await this.service.getIcsFile(guestToken);
    response.attachment(ICS_FILE_NAME).type(ICS_CONTENT_TYPE).send(content);
  }

  /** Only POST cancels, because mail scanners and link previews fetch every URL in a message. */
  @Post('cancel')
  async cancelBooking(@TokenParam() guestToken: string, @Res() response: Response): Promise<void> {
    await this.service.cancelBooking(guestToken);
    response.redirect(HttpStatus.SEE_OTHER, this.service.getPagePath(guestToken));
  }
}
