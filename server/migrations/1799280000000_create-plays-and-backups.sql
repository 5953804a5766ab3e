-- Up Migration

-- Documents are gzipped JSON, sent to clients as stored. jsonb would reject \u0000 and lone surrogates.

CREATE TABLE plays (
  public_id text PRIMARY KEY,
  edit_secret_hash bytea NOT NULL UNIQUE,
  document bytea NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE backups (
  code_hash bytea PRIMARY KEY,
  etag text NOT NULL,
  document bytea NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE backups;
DROP TABLE plays;
