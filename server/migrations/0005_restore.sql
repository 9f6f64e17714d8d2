-- When the restore command last ran.
CREATE TABLE restores (
  firm_id uuid PRIMARY KEY REFERENCES firms,
  restored_at timestamptz NOT NULL
);

-- When each edited field was last written, so that an edit resent after a restore never
-- overwrites a newer one.
CREATE TABLE field_writes (
  firm_id uuid NOT NULL,
  row_id uuid NOT NULL,
  field text NOT NULL,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (row_id, field, firm_id)
);
