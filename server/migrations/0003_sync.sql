-- The latest change of each case and child row. A pull chooses its page here, by count and size,
-- before it reads any content.
CREATE TABLE row_changes (
  firm_id uuid NOT NULL,
  row_id uuid NOT NULL,
  -- The table's key in a pull response, such as 'caseParties'.
  table_name text NOT NULL,
  case_id uuid NOT NULL,
  change_seq bigint NOT NULL,
  -- The size of the row as JSON.
  byte_count integer NOT NULL,
  PRIMARY KEY (row_id, firm_id),
  UNIQUE (firm_id, change_seq)
);
CREATE INDEX ON row_changes (case_id, firm_id);

-- When a member last lost access to a case.
CREATE TABLE case_removals (
  firm_id uuid NOT NULL,
  member_id uuid NOT NULL,
  case_id uuid NOT NULL,
  removed_at timestamptz NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (firm_id, member_id, case_id),
  FOREIGN KEY (firm_id, member_id) REFERENCES members,
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);
CREATE INDEX ON case_removals (member_id, change_seq);

-- The outcome that a replayed mutation returns.
CREATE TABLE mutation_results (
  firm_id uuid NOT NULL,
  member_id uuid NOT NULL,
  mutation_id uuid NOT NULL,
  outcome text NOT NULL,
  error_code text,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (mutation_id, member_id, firm_id)
);
