CREATE TABLE notes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  project_id uuid,
  title text NOT NULL,
  blocks jsonb NOT NULL CHECK (jsonb_typeof(blocks) = 'array'),
  version_id uuid NOT NULL,
  -- Newest first. They identify a write that is replayed after a later one.
  previous_version_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  -- A note in a project belongs to the project's owner.
  FOREIGN KEY (owner_id, project_id) REFERENCES projects (owner_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notes (owner_id, id);
CREATE INDEX ON notes (project_id, id);
CREATE INDEX ON notes (deleted_at) WHERE deleted_at IS NOT NULL;

-- Blocks that a concurrent edit overrode.
CREATE TABLE note_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
  version_id uuid NOT NULL,
  blocks jsonb NOT NULL CHECK (jsonb_typeof(blocks) = 'array'),
  edited_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (note_id, version_id)
);
CREATE INDEX ON note_versions (created_at);

-- Every image that a note has ever contained. Its editors may add these again, as an undo does.
CREATE TABLE note_images (
  note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
  media_id uuid NOT NULL,
  PRIMARY KEY (note_id, media_id)
);
