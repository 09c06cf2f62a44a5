CREATE TABLE daily_plans (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  blocks jsonb NOT NULL,
  constraints jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL,
  UNIQUE (owner_id, date)
);
CREATE INDEX ON daily_plans (date);
