CREATE TABLE captures (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  input text NOT NULL,
  drafts jsonb NOT NULL,
  state text NOT NULL CHECK (state IN ('draft', 'saved', 'discarded')),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL
);
CREATE INDEX ON captures (owner_id);
