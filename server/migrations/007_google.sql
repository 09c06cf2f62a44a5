-- `subject` is the `sub` claim of a Google ID token.
CREATE TABLE google_identities (
  subject text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON google_identities (user_id);

CREATE TABLE google_connections (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Replaced at every consent, so that work begun under an earlier grant commits nothing.
  grant_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  subject text NOT NULL,
  email text NOT NULL,
  encrypted_tokens text NOT NULL,
  status text NOT NULL DEFAULT 'connected' CHECK (status IN ('connected', 'reconnect_required')),
  sync_token text,
  -- When the latest committed pull, and the latest committed full pull, began.
  last_synced_at timestamptz,
  last_full_sync_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON google_connections (subject);

-- The links of the user's own events outlive a connection, so that reconnecting creates no duplicate.
CREATE TABLE google_event_links (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  remote_id text NOT NULL,
  etag text,
  remote_fields jsonb,
  unconfirmed_write jsonb,
  saved_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (event_id, subject),
  UNIQUE (user_id, subject, remote_id)
);
