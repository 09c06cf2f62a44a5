CREATE TABLE worker_heartbeats (
  -- The value that graphile-worker writes to jobs.locked_by.
  worker_id text PRIMARY KEY,
  received_at timestamptz NOT NULL DEFAULT now()
);

-- An AI request that is counted in usage_counters and has neither succeeded nor failed yet.
CREATE TABLE pending_ai_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  period text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON pending_ai_requests (user_id);
