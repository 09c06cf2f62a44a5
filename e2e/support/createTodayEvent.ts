import { getZonedInstant } from '../../server/src/common/zoned-time';

/** `startTime` and `endTime` are HH:mm in the account's time zone. */
export function createTodayEvent(account, title, startTime, endTime) {
  const toInstant = time => getZonedInstant(account.getDate(0), time, account.session.user.tz);
  return account.createRecord('/events', {
    title,
    start: toInstant(startTime),
    end: toInstant(endTime),
  });
}
