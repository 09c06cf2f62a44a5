CREATE TABLE agents (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  instructions text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  UNIQUE (owner_id, id)
);
CREATE INDEX ON agents (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE INDEX ON tasks (assignee_agent_id) WHERE assignee_agent_id IS NOT NULL;

CREATE TABLE agent_runs (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
  -- No foreign key: a cascade would not remove the run from devices, so the purge job does.
  task_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('queued', 'running', 'needs_input', 'done', 'failed')),
  failure_reason text,
  question text,
  reply text,
  result jsonb,
  steps jsonb NOT NULL,
  pending_step_id uuid,
  reservation jsonb,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((state = 'failed') = (failure_reason IS NOT NULL)),
  CHECK ((state = 'done') = (result IS NOT NULL)),
  CHECK ((state IN ('queued', 'running')) = (pending_step_id IS NOT NULL))
);
CREATE INDEX ON agent_runs (owner_id, id);
CREATE INDEX ON agent_runs (agent_id);
CREATE INDEX ON agent_runs (task_id);
CREATE INDEX ON agent_runs (updated_at) WHERE pending_step_id IS NOT NULL;
CREATE UNIQUE INDEX ON agent_runs (task_id) WHERE state IN ('queued', 'running', 'needs_input');
