-- Counts the changes of a booking. It continues from the mail count, so that the SEQUENCE of a
-- guest's iCalendar file never decreases.
ALTER TABLE bookings RENAME COLUMN notification_count TO revision;
