CREATE TABLE recordings (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A share of the project never covers the recording, which also outlives the project.
  project_id uuid REFERENCES projects ON DELETE SET NULL,
  title text NOT NULL,
  language text,
  keep_audio boolean NOT NULL,
  audio_segments jsonb NOT NULL,
  has_ended boolean NOT NULL,
  state text NOT NULL CHECK (state IN ('recording', 'uploading', 'processing', 'ready', 'failed')),
  failure_reason text,
  transcript jsonb,
  summary text,
  action_items jsonb NOT NULL,
  is_audio_deleted boolean NOT NULL,
  -- The AI request that a running summary has reserved, so that a restarted job does not reserve another.
  summary_reservation jsonb,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  CHECK ((state = 'failed') = (failure_reason IS NOT NULL)),
  CHECK (transcript IS NOT NULL OR NOT is_audio_deleted)
);
CREATE INDEX ON recordings (owner_id, id);
CREATE INDEX ON recordings (project_id) WHERE project_id IS NOT NULL;
CREATE INDEX ON recordings (deleted_at) WHERE deleted_at IS NOT NULL;
