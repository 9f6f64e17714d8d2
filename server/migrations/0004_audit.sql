CREATE TABLE audit_events (
  -- No foreign key: events are inserted under the lock of their firm's row, which is never deleted.
  firm_id uuid NOT NULL,
  event_index integer NOT NULL,
  id uuid NOT NULL,
  case_id uuid,
  actor_id uuid,
  action text NOT NULL,
  -- JSON, kept as the exact text that hash covers.
  detail text NOT NULL,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  received_after_access_ended boolean NOT NULL,
  hash text NOT NULL,
  PRIMARY KEY (firm_id, event_index)
);
CREATE INDEX ON audit_events (case_id, event_index);
-- Only an export's id comes from a phone, which may send it twice.
CREATE UNIQUE INDEX ON audit_events (id, firm_id) WHERE action = 'export';

CREATE TABLE report_snapshots (
  firm_id uuid NOT NULL,
  report_id uuid NOT NULL,
  -- JSON, kept as the exact text that snapshot_sha256 covers.
  snapshot_json text NOT NULL,
  snapshot_sha256 text NOT NULL,
  PRIMARY KEY (report_id, firm_id),
  FOREIGN KEY (report_id, firm_id) REFERENCES reports
);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON report_snapshots
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
