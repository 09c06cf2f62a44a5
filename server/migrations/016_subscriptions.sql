-- Set from the deletion request until a job removes the row.
ALTER TABLE users ADD COLUMN deleted_at timestamptz;
CREATE INDEX ON users (tier_expires_at) WHERE tier_expires_at IS NOT NULL;

-- Tells a device that was offline during the deletion to erase its data. A row names no user.
CREATE TABLE deleted_account_sessions (
  token_hash bytea PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE subscription_codes (
  code_hash bytea PRIMARY KEY,
  tier text NOT NULL CHECK (tier IN ('starter', 'pro', 'max')),
  month_count integer NOT NULL CHECK (month_count > 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  redeemed_by uuid REFERENCES users ON DELETE CASCADE,
  redeemed_at timestamptz,
  CHECK ((redeemed_by IS NULL) = (redeemed_at IS NULL))
);
CREATE INDEX ON subscription_codes (redeemed_by);

-- Paid time that does not run while the user has a higher tier.
CREATE TABLE paused_subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('starter', 'pro', 'max')),
  -- Null for a tier that the operator granted without an expiry.
  duration interval,
  PRIMARY KEY (user_id, tier)
);
