CREATE TABLE projects (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  goal text,
  color text NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'archived')),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  UNIQUE (owner_id, id)
);
CREATE INDEX ON projects (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  project_id uuid,
  parent_task_id uuid REFERENCES tasks ON DELETE CASCADE CHECK (parent_task_id <> id),
  title text NOT NULL,
  notes text,
  status text NOT NULL CHECK (status IN ('todo', 'in_progress', 'done')),
  priority smallint NOT NULL CHECK (priority BETWEEN 0 AND 3),
  due_date date,
  due_time text,
  repeat_rule text,
  estimate_min integer,
  reminder_min integer,
  sort_order double precision NOT NULL,
  assignee_agent_id uuid,
  completed_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  -- A task in a project belongs to the project's owner.
  FOREIGN KEY (owner_id, project_id) REFERENCES projects (owner_id, id) ON DELETE CASCADE,
  CHECK (due_date IS NOT NULL OR (due_time IS NULL AND repeat_rule IS NULL)),
  CHECK ((status = 'done') = (completed_at IS NOT NULL))
);
CREATE INDEX ON tasks (owner_id, id);
CREATE INDEX ON tasks (owner_id, status, id);
CREATE INDEX ON tasks (owner_id, id) WHERE status <> 'done';
CREATE INDEX ON tasks (project_id, id);
CREATE INDEX ON tasks (parent_task_id) WHERE parent_task_id IS NOT NULL;
CREATE INDEX ON tasks (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_type text NOT NULL CHECK (item_type IN ('project', 'note')),
  item_id uuid NOT NULL,
  email text NOT NULL CHECK (email = lower(email)),
  -- Null while the invited address has no account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('editor', 'viewer')),
  -- True once the invitee has opened the item. Until then no response includes user_id.
  is_accepted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (item_id, item_type, email)
);
CREATE INDEX ON shares (user_id);
CREATE INDEX ON shares (owner_id);
CREATE INDEX ON shares (email) WHERE user_id IS NULL;
