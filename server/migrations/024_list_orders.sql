-- The orders of the MCP tools list_tasks and list_notes.
CREATE INDEX tasks_due_order_idx
  ON tasks (owner_id, coalesce(due_date, 'infinity'), coalesce(due_time, '24:00'), (-priority), id)
  WHERE status <> 'done';
CREATE INDEX ON tasks (owner_id, completed_at, id) WHERE status = 'done';
CREATE INDEX ON notes (owner_id, updated_at, id);
