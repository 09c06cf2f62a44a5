CREATE TABLE sync_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_sequence bigint NOT NULL DEFAULT 0
);

CREATE TABLE change_log (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  sequence bigint NOT NULL,
  is_removed boolean NOT NULL,
  PRIMARY KEY (entity_id, entity_type, user_id),
  UNIQUE (user_id, sequence)
);

CREATE TABLE applied_mutations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  applied_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, mutation_id)
);

CREATE TABLE tombstones (
  entity_id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON tombstones (owner_id);

CREATE TABLE sync_epoch (seed uuid NOT NULL);
INSERT INTO sync_epoch VALUES (gen_random_uuid());

-- Restoring a dump gives change_log a new OID or cluster, and point-in-time recovery starts a new
-- timeline, so both change the epoch. After restoring a disk snapshot, replace the seed.
CREATE FUNCTION get_sync_epoch() RETURNS text LANGUAGE sql STABLE AS $$
  SELECT left(md5(concat_ws(':', seed, 'change_log'::regclass::oid, system_identifier, timeline_id)), 12)
  FROM sync_epoch, pg_control_system(), pg_control_checkpoint()
$$;
