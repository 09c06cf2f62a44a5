-- The worker looks for abandoned charges every minute.
CREATE INDEX ON transcription_charges (created_at) WHERE idempotency_key LIKE 'pending:%';
