CREATE TABLE events (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The project may be another user's. The event stays private and outlives it.
  project_id uuid REFERENCES projects ON DELETE SET NULL,
  title text NOT NULL,
  -- An all-day event stores its dates as midnight UTC. The end is exclusive.
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  is_all_day boolean NOT NULL,
  is_busy boolean NOT NULL,
  reminder_min integer,
  location text,
  notes text,
  source text NOT NULL CHECK (source IN ('local', 'google')),
  external_id text,
  is_read_only boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  CHECK (start_at <= end_at),
  UNIQUE (owner_id, external_id)
);
CREATE INDEX ON events (owner_id, id);
-- Leads with end_at, so that a query about the coming days skips all past events.
CREATE INDEX ON events (owner_id, end_at, start_at) WHERE deleted_at IS NULL;
CREATE INDEX ON events (project_id) WHERE project_id IS NOT NULL;
CREATE INDEX ON events (deleted_at) WHERE deleted_at IS NOT NULL;
