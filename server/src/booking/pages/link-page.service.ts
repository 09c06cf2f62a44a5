import { Injectable } from '@nestjs/common';
import { isPast } from 'date-fns/isPast';
import { subMinutes } from 'date-fns/subMinutes';
import { AccountService } from '../../account/account.service.js';
import { ApiError, type ErrorCode, STATUS_BY_ERROR_CODE } from '../../common/api-error.js';
import { addDaysToDate, getZonedDate, getZonedInstant } from '../../common/zoned-time.js';
import { Database } from '../../database/database.js';
import { MAX_NAME_LENGTH } from '../../domain/limits.js';
import { normalizeTimeZone } from '../../domain/time-zone-cities.js';
import { AvailabilityService } from '../availability.service.js';
import type { BookingLink } from '../booking-links.dto.js';
import { BookingLinksService } from '../booking-links.service.js';
import { BookingSubmissionService } from '../booking-submission.service.js';
import { type BookingConfirmation, MAX_CONTACT_LENGTH } from '../bookings.dto.js';
import type { Guest } from '../guest.decorator.js';
import { type BookingForm, formRequestSchema, type LinkPageQuery } from './link-page.dto.js';
import { getUrlPath, type GuestPage } from './send-page.js';
import { buildSlotPicker, selectWeek, type SlotPicker } from './slot-picker.js';

interface FormError {
  code: ErrorCode;
  invalidFieldNames: PropertyKey[];
}

/** The page on which a guest picks a slot. */
@Injectable()
export class LinkPageService {
  constructor(
    private readonly database: Database,
    private readonly linksService: BookingLinksService,
    private readonly availabilityService: AvailabilityService,
    private readonly submissionService: BookingSubmissionService,
    private readonly accountService: AccountService,
  ) {}

  async buildPage(
    slug: string,
    guest: Guest,
    form: Partial<BookingForm>,
    error?: FormError,
  ): Promise<GuestPage> {
    const link = await this.linksService.getLinkBySlug(this.database, slug);
    const owner = await this.accountService.getUser(link.ownerId);
    const firstSlot = await this.availabilityService.findFirstSlot(link);
    const heading = { ownerName: owner.name, title: link.title, durationMin: link.durationMin };
    // A failed submission shows the form even without slots, so that the guest's input stays.
    if (!firstSlot && !error) {
      return { template: 'message', data: { ...heading, state: getClosedState(link) } };
    }
    return {
      template: 'link',
      status: error && STATUS_BY_ERROR_CODE[error.code],
      data: {
        ...heading,
        path: getUrlPath(link.url),
        picker: await this.buildPicker(
          link,
          firstSlot ?? getLatestStart(link),
          form,
          guest.languageTag,
        ),
        maxLengths: { guestName: MAX_NAME_LENGTH, guestContact: MAX_CONTACT_LENGTH },
        form,
        error,
      },
    };
  }

  /** Returns the confirmation, or the page with the error and the guest's input. */
  async submitForm(
    slug: string,
    guest: Guest,
    form: BookingForm,
  ): Promise<BookingConfirmation | GuestPage> {
    const request = formRequestSchema.safeParse(form);
    if (!request.success) {
      const invalidFieldNames = request.error.issues.flatMap(issue => issue.path);
      return this.buildPage(slug, guest, form, { code: 'validation_failed', invalidFieldNames });
    }
    try {
      return await this.submissionService.submitBooking(slug, request.data, guest);
    } catch (error) {
      if (error instanceof ApiError && ['slot_unavailable', 'rate_limited'].includes(error.code)) {
        return this.buildPage(slug, guest, form, { code: error.code, invalidFieldNames: [] });
      }
      throw error;
    }
  }

  private async buildPicker(
    link: BookingLink,
    firstSlot: Date,
    { date, tz = link.tz }: LinkPageQuery,
    languageTag: string,
  ): Promise<SlotPicker> {
    const timeZone = normalizeTimeZone(tz);
    const week = selectWeek(
      getZonedDate(firstSlot, timeZone),
      getZonedDate(getLatestStart(link), timeZone),
      date,
    );
    const toLinkDate = (guestDate: string): string =>
      getZonedDate(getZonedInstant(guestDate, '00:00', timeZone), link.tz);
    const slots = await this.availabilityService.findSlots(this.database, link, {
      from: toLinkDate(week.firstDate),
      to: toLinkDate(addDaysToDate(week.lastDate, 1)),
    });
    return buildSlotPicker(week, slots, timeZone, languageTag);
  }
}

function getLatestStart(link: BookingLink): Date {
  return subMinutes(getZonedInstant(link.toDate, link.dayEnd, link.tz), link.durationMin);
}

function getClosedState(link: BookingLink): 'expired' | 'paused' | 'noSlots' {
  if (isPast(getLatestStart(link))) {
    return 'expired';
  }
  return link.active ? 'noSlots' : 'paused';
}
