CREATE TABLE booking_links (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  slug text NOT NULL UNIQUE,
  title text NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  from_date date NOT NULL,
  to_date date NOT NULL,
  day_start text NOT NULL,
  day_end text NOT NULL,
  tz text NOT NULL,
  weekdays text[] NOT NULL,
  min_notice_min integer NOT NULL,
  buffer_min integer NOT NULL,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  CHECK (from_date <= to_date)
);
CREATE INDEX ON booking_links (owner_id, id);
CREATE INDEX ON booking_links (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- An upcoming booking outlives its link, so that the guest can still cancel it.
  link_id uuid REFERENCES booking_links ON DELETE SET NULL,
  event_id uuid UNIQUE REFERENCES events ON DELETE SET NULL,
  title text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  guest_name text NOT NULL,
  guest_contact text NOT NULL,
  guest_language_tag text NOT NULL,
  guest_tz text NOT NULL,
  -- Not hashed, because every later mail to the guest repeats the cancellation link.
  guest_token text NOT NULL UNIQUE,
  -- The times in the last mail to the guest. Null before the first mail and after a cancellation.
  notified_start_at timestamptz,
  notified_end_at timestamptz,
  notification_count integer NOT NULL DEFAULT 0,
  cancelled_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON bookings (owner_id, id);
CREATE INDEX ON bookings (link_id);
