import {
  DEFAULT_BOOKING_DURATION_MIN,
  DEFAULT_BOOKING_WINDOW_DAYS,
} from '../../../server/src/domain/booking-rules';
import type { BookingLink, User } from '../../api/types';
import { addDaysToDate } from '../../domain/dates';
import type { BookingLinkSettings } from '../../store/booking/bookingActions';

export interface BookingLinkForm extends BookingLinkSettings {
  ownerName: string;
}

const DEFAULT_NOTICE_MIN = 120;

export function buildNewLinkForm(user: User, today: string): BookingLinkForm {
  return {
    ownerName: user.name,
    title: '',
    durationMin: DEFAULT_BOOKING_DURATION_MIN,
    fromDate: today,
    toDate: addDaysToDate(today, DEFAULT_BOOKING_WINDOW_DAYS),
    dayStart: user.workdayStart,
    dayEnd: user.workdayEnd,
    tz: user.tz,
    weekdays: ['MO', 'TU', 'WE', 'TH', 'FR'],
    minNoticeMin: DEFAULT_NOTICE_MIN,
    bufferMin: 0,
  };
}

export function buildLinkForm(user: User, link: BookingLink): BookingLinkForm {
  return {
    ownerName: user.name,
    title: link.title,
    durationMin: link.durationMin,
    fromDate: link.fromDate,
    toDate: link.toDate,
    dayStart: link.dayStart,
    dayEnd: link.dayEnd,
    tz: link.tz,
    weekdays: link.weekdays,
    minNoticeMin: link.minNoticeMin,
    bufferMin: link.bufferMin,
  };
}
