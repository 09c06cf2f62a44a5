/** The narrowest OAuth scope that reads and writes the events of the primary calendar. */
export const GOOGLE_CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';
