CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- The stock dictionaries have stop lists, which remove real words such as "Estados" and "IT".
CREATE TEXT SEARCH DICTIONARY search_english (TEMPLATE = snowball, LANGUAGE = english);
CREATE TEXT SEARCH DICTIONARY search_spanish (TEMPLATE = snowball, LANGUAGE = spanish);
CREATE TEXT SEARCH DICTIONARY search_russian (TEMPLATE = snowball, LANGUAGE = russian);

-- A Latin word is stemmed as English and as Spanish, so no language detection is needed. Words are
-- stored without accents, and the Spanish stemmer recognizes -ión, -ió and -ía only with them.
CREATE FUNCTION get_word_stems(word text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN word ~ '[а-я]' THEN ts_lexize('search_russian', word)
  ELSE ARRAY[
    'en:' || (ts_lexize('search_english', word))[1],
    'es:' || (ts_lexize('search_spanish', word))[1],
    'es:' || (ts_lexize('search_spanish',
      regexp_replace(regexp_replace(word, 'io(n?)$', 'ió\1'), 'ia([ns]?)$', 'ía\1')))[1]
  ]
END;

-- entity_id has no foreign key: every search checks the entity's own table for access and deletion.
-- toast_tuple_target keeps lexemes inline and uncompressed, since a search reads thousands of them.
CREATE TABLE search_chunks (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  is_title boolean NOT NULL,
  word_count integer NOT NULL,
  lexemes tsvector NOT NULL,
  text text NOT NULL,
  page integer,
  -- [{offset, startSec}]: where each transcript segment starts in text.
  segments jsonb NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON search_chunks USING gin (owner_id, lexemes) WITH (gin_pending_list_limit = 1024);
CREATE INDEX ON search_chunks USING gin (owner_id, lexemes) WITH (fastupdate = off) WHERE is_title;
CREATE INDEX ON search_chunks (entity_id, entity_type, is_title);
CREATE INDEX ON search_chunks (owner_id, id) INCLUDE (entity_type, entity_id);

CREATE TABLE search_words (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Collation C lets the primary key serve prefix queries.
  word text COLLATE "C" NOT NULL,
  stems text[] NOT NULL,
  chunk_count integer NOT NULL,
  PRIMARY KEY (owner_id, word)
) WITH (fillfactor = 70);
CREATE INDEX ON search_words USING gin (owner_id, stems) WITH (fastupdate = off);
CREATE INDEX ON search_words USING gin (owner_id, word gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE TABLE search_statistics (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  chunk_count bigint NOT NULL
);

-- Changed text that waits to be indexed. Writers only append, so they never wait for the job.
CREATE TABLE search_updates (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  title text NOT NULL,
  -- Null if only the title changed.
  text text
);
CREATE INDEX ON search_updates (owner_id, transaction_id);

CREATE TABLE search_embeddings (
  chunk_id bigint PRIMARY KEY REFERENCES search_chunks ON DELETE CASCADE,
  owner_id uuid NOT NULL,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  model text NOT NULL,
  sign_bits varbit NOT NULL
);
CREATE INDEX ON search_embeddings (owner_id, model);

-- Separate from search_embeddings, so that a scan of sign_bits reads narrow rows.
CREATE TABLE search_vectors (
  chunk_id bigint PRIMARY KEY REFERENCES search_embeddings ON DELETE CASCADE,
  -- Unit length, little-endian float32.
  vector bytea NOT NULL
) WITH (toast_tuple_target = 8160);
