CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('image', 'audio', 'video', 'document')),
  bytes bigint NOT NULL CHECK (bytes >= 0),
  -- These three are null while the id is only reserved, and again after a deletion.
  mime text,
  storage_key text UNIQUE,
  uploaded_at timestamptz,
  -- The last write or dropped reference. The grace period of unreferenced media starts here.
  last_used_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  CHECK (num_nulls(mime, storage_key, uploaded_at) IN (0, 3)),
  CHECK (deleted_at IS NULL OR storage_key IS NULL)
);
CREATE INDEX ON media (owner_id, id);

CREATE TABLE media_references (
  entity_id uuid NOT NULL,
  entity_type text NOT NULL,
  -- No foreign key: a note stays editable after the account that added one of its images is deleted.
  media_id uuid NOT NULL,
  -- The owner of the referencing record, who need not own the media.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (entity_id, entity_type, media_id)
);
CREATE INDEX ON media_references (media_id);
CREATE INDEX ON media_references (owner_id);
