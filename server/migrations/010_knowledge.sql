CREATE TABLE transcription_charges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  period text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, idempotency_key)
);

CREATE TABLE knowledge_bases (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  description text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  UNIQUE (owner_id, id)
);
CREATE INDEX ON knowledge_bases (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE knowledge_items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  base_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('note', 'document', 'image', 'audio', 'video', 'link')),
  title text NOT NULL,
  media_id uuid,
  url text,
  note_id uuid REFERENCES notes ON DELETE CASCADE,
  index_status text NOT NULL CHECK (index_status IN ('pending', 'ready', 'failed')),
  index_reason text,
  mime text,
  page_count integer,
  duration_sec integer,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  FOREIGN KEY (owner_id, base_id) REFERENCES knowledge_bases (owner_id, id) ON DELETE CASCADE,
  CHECK (num_nonnulls(media_id, url, note_id) = 1)
);
CREATE INDEX ON knowledge_items (owner_id, id);
CREATE INDEX ON knowledge_items (base_id, id);
CREATE INDEX ON knowledge_items (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX ON knowledge_items (note_id) WHERE note_id IS NOT NULL;
CREATE INDEX ON knowledge_items (deleted_at) WHERE deleted_at IS NOT NULL;

-- The extracted text of an item: its pages, transcript segments or runs of paragraphs.
CREATE TABLE item_sections (
  item_id uuid NOT NULL REFERENCES knowledge_items ON DELETE CASCADE,
  section_index integer NOT NULL,
  text text NOT NULL,
  page integer,
  start_sec integer,
  PRIMARY KEY (item_id, section_index)
);

CREATE TABLE item_links (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  from_item_id uuid NOT NULL REFERENCES knowledge_items ON DELETE CASCADE,
  to_item_id uuid NOT NULL REFERENCES knowledge_items ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  CHECK (from_item_id <> to_item_id)
);
CREATE INDEX ON item_links (owner_id, id);
CREATE INDEX ON item_links (from_item_id);
CREATE INDEX ON item_links (to_item_id);
CREATE INDEX ON item_links (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE knowledge_attachments (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  base_id uuid NOT NULL,
  target_type text NOT NULL CHECK (target_type IN ('project', 'agent')),
  target_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  FOREIGN KEY (owner_id, base_id) REFERENCES knowledge_bases (owner_id, id) ON DELETE CASCADE
);
CREATE INDEX ON knowledge_attachments (owner_id, id);
CREATE INDEX ON knowledge_attachments (base_id);
CREATE INDEX ON knowledge_attachments (target_id);
CREATE INDEX ON knowledge_attachments (deleted_at) WHERE deleted_at IS NOT NULL;

-- An item is hidden while it, its base, its note or the note's project is deleted.
CREATE VIEW live_knowledge_items AS
SELECT item.* FROM knowledge_items item
JOIN knowledge_bases base ON base.id = item.base_id
LEFT JOIN notes note ON note.id = item.note_id
LEFT JOIN projects project ON project.id = note.project_id
WHERE item.deleted_at IS NULL AND base.deleted_at IS NULL
  AND note.deleted_at IS NULL AND project.deleted_at IS NULL;
