CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL DEFAULT '',
  locale text NOT NULL CHECK (locale IN ('en', 'ru', 'es')),
  tz text NOT NULL,
  is_onboarded boolean NOT NULL DEFAULT false,
  ai_enabled boolean NOT NULL DEFAULT true,
  ai_consent_categories text[] NOT NULL DEFAULT '{}',
  ai_consent_at timestamptz,
  tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'starter', 'pro', 'max')),
  tier_expires_at timestamptz,
  holiday_country text,
  workday_start text NOT NULL DEFAULT '09:00',
  workday_end text NOT NULL DEFAULT '18:00',
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  CHECK (workday_start < workday_end),
  CHECK ((ai_consent_at IS NULL) = (ai_consent_categories = '{}'))
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- Unlogged because every request writes here and the counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE usage_counters (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  metric text NOT NULL CHECK (metric IN ('aiRequests', 'transcriptionMinutes', 'storageBytes')),
  -- A UTC month (YYYY-MM), or 'total' for storage, which never resets.
  period text NOT NULL,
  amount bigint NOT NULL CHECK (amount >= 0),
  PRIMARY KEY (user_id, metric, period)
);
