-- The worker polls search_updates, so a writer no longer looks for its transaction's rows.
ALTER TABLE search_updates DROP COLUMN transaction_id;
CREATE INDEX ON search_updates (owner_id);

-- Every pull calls this. PL/pgSQL keeps its plan, whereas an SQL function is planned on each call.
CREATE OR REPLACE FUNCTION get_sync_epoch() RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT left(md5(concat_ws(':', seed, 'change_log'::regclass::oid, system_identifier, timeline_id)), 12)
    FROM sync_epoch, pg_control_system(), pg_control_checkpoint()
  );
END
$$;
