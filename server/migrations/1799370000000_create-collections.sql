-- Up Migration

-- A row that release 1.0 wrote has version 1 and no name. Its first read upgrades it.
-- The name is UTF-8, for link previews. text would reject \u0000.
ALTER TABLE plays
  ADD COLUMN version smallint NOT NULL DEFAULT 1,
  ADD COLUMN name bytea NOT NULL DEFAULT '';

CREATE TABLE collections (
  public_id text PRIMARY KEY,
  edit_secret_hash bytea NOT NULL UNIQUE,
  document bytea NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  version smallint NOT NULL DEFAULT 2,
  name bytea NOT NULL DEFAULT ''
);

-- Downloads read slices, and a slice of a value that PostgreSQL compressed costs as much as all of it.
ALTER TABLE backups ALTER COLUMN document SET STORAGE EXTERNAL;

-- Down Migration

ALTER TABLE backups ALTER COLUMN document SET STORAGE EXTENDED;
DROP TABLE collections;
ALTER TABLE plays DROP COLUMN version, DROP COLUMN name;
