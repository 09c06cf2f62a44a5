import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import type { User } from '../account/account.dto.js';
import { AccountDeletingEvent } from '../account/account.events.js';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { addDaysToDate, getZonedDate } from '../common/zoned-time.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import {
  canFitSlot,
  DEFAULT_BOOKING_DURATION_MIN,
  DEFAULT_BOOKING_WINDOW_DAYS,
  isDateWindowValid,
} from '../domain/booking-rules.js';
import { BOOKING_LINK_FIELD_GROUPS } from '../domain/field-groups.js';
import { WEEKDAYS } from '../domain/repeats.js';
import { mergeFields, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { recordPurge } from '../records/tombstones.js';
import type { BookingLink, BookingLinkFields } from './booking-links.dto.js';
import { type BookingLinkRow, BookingLinksRepository } from './booking-links.repository.js';
import { BookingsRepository } from './bookings.repository.js';

const SLUG_BYTE_COUNT = 16;

@Injectable()
export class BookingLinksService {
  constructor(
    private readonly database: Database,
    private readonly repository: BookingLinksRepository,
    private readonly bookingsRepository: BookingsRepository,
    private readonly accountRepository: AccountRepository,
    private readonly accessService: AccessService,
  ) {}

  async listBookingLinks(userId: string, query: PageQuery): Promise<Page<BookingLink>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  /** Throws `not_found` for an unknown `slug` and for a deleted link. */
  async getLinkBySlug(database: Queryable, slug: string): Promise<BookingLink> {
    const link = await this.repository.findLiveBySlug(database, slug);
    if (!link) {
      throw createNotFoundError();
    }
    return link;
  }

  /** Returns undefined for a paused, deleted or purged link. */
  async findActiveLinkUrl(linkId: string | null): Promise<string | undefined> {
    const [link] = await this.repository.findByIds(this.database, linkId ? [linkId] : []);
    return link?.active && link.deletedAt === null ? link.url : undefined;
  }

  async upsertBookingLink(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<BookingLinkFields>,
  ): Promise<BookingLink> {
    const previousLink = await lockWriteTarget(transaction, this.repository, write);
    const baseLink = previousLink
      ? this.accessService.requireOwner(userId, previousLink)
      : buildDefaultLink(write, await this.accountRepository.getById(transaction, userId));
    const link = mergeFields(baseLink, write, BOOKING_LINK_FIELD_GROUPS);
    validateLink(link);
    transaction.recordChange('bookingLink', link.id, [userId]);
    return this.repository.saveLink(transaction, link);
  }

  @OnDomainEvent(AccountDeletingEvent)
  deleteGuestPages(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    return this.repository.deleteLinksAndBookings(transaction, user.id);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeBookingLinks(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const links = await this.repository.lockDeleted(transaction, scope);
    const linkIds = links.map(link => link.id);
    for (const { id, ownerId } of await this.bookingsRepository.clearLinks(transaction, linkIds)) {
      transaction.recordChange('booking', id, [ownerId]);
    }
    await this.repository.deleteByIds(transaction, linkIds);
    await recordPurge(transaction, 'bookingLink', links);
    const bookings = await this.bookingsRepository.purgeEndedWithoutLink(transaction, scope);
    await recordPurge(transaction, 'booking', bookings);
  }
}

function buildDefaultLink(
  write: RecordWrite<BookingLinkFields>,
  owner: User,
): Stored<BookingLinkRow> {
  const fromDate = write.fields.fromDate ?? getZonedDate(new Date(), write.fields.tz ?? owner.tz);
  return {
    ...buildNewRecordMetadata(write, owner.id),
    // Hexadecimal, because messengers drop a trailing "-" or "_" from a URL.
    slug: randomBytes(SLUG_BYTE_COUNT).toString('hex'),
    title: '',
    durationMin: DEFAULT_BOOKING_DURATION_MIN,
    fromDate,
    toDate: addDaysToDate(fromDate, DEFAULT_BOOKING_WINDOW_DAYS),
    dayStart: owner.workdayStart,
    dayEnd: owner.workdayEnd,
    tz: owner.tz,
    weekdays: [...WEEKDAYS],
    minNoticeMin: 0,
    bufferMin: 0,
    active: true,
  };
}

function validateLink(link: BookingLinkFields): void {
  if (!isDateWindowValid(link)) {
    throw new ApiError(
      'validation_failed',
      `toDate must not be before fromDate ${link.fromDate}, received ${link.toDate}`,
    );
  }
  if (!canFitSlot(link)) {
    throw new ApiError(
      'validation_failed',
      `dayEnd must be at least durationMin ${link.durationMin} after dayStart ${link.dayStart}, received ${link.dayEnd}`,
    );
  }
}
