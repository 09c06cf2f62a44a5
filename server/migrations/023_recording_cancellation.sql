ALTER TABLE recordings
  -- A fencing token: a step that began before Cancel must not write after a later Transcribe.
  ADD COLUMN processing_id uuid,
  ADD COLUMN partial_transcript_media_ids uuid[];

-- Deleting a recording cancels its processing.
UPDATE recordings SET state = 'ready' WHERE state = 'processing' AND deleted_at IS NOT NULL;
