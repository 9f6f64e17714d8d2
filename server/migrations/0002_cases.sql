-- Phones choose row ids, so every primary key includes firm_id: an id taken in one firm never
-- collides with, or reveals, a row of another. firm_id comes last in an index: until a table has
-- statistics, the planner would scan the whole firm through an index that starts with it.

CREATE TABLE cases (
  firm_id uuid NOT NULL REFERENCES firms,
  id uuid NOT NULL,
  reference text NOT NULL,
  title text NOT NULL,
  client_name text NOT NULL,
  address text NOT NULL,
  type text NOT NULL,
  description text NOT NULL,
  due_date date NOT NULL,
  planned_visit_at timestamptz,
  assignee_id uuid,
  assigned_at timestamptz,
  assigned_by uuid,
  status text NOT NULL,
  review_comment text,
  review_comment_by uuid,
  photo_count integer NOT NULL,
  doc_count integer NOT NULL,
  has_conflict boolean NOT NULL,
  created_by uuid NOT NULL,
  creation_date date NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  closed_at timestamptz,
  archived_at timestamptz,
  withdrawn_at timestamptz,
  withdrawal_reason text,
  former_details jsonb NOT NULL,
  PRIMARY KEY (id, firm_id),
  UNIQUE (reference, firm_id)
);
CREATE INDEX ON cases (assignee_id);
CREATE INDEX ON cases (created_by);

CREATE TABLE photos (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  photo_number integer NOT NULL,
  caption text NOT NULL,
  area_label text NOT NULL,
  capture_source text NOT NULL,
  taken_at timestamptz,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  media_url text,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE documents (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  label text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  media_url text,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE notes (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  text text NOT NULL,
  site_observation boolean NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  retracted_at timestamptz,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE reports (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  version integer NOT NULL,
  body text NOT NULL,
  status text NOT NULL,
  draft_state text,
  ai_assisted boolean NOT NULL,
  photo_ids_by_number jsonb NOT NULL,
  revision uuid NOT NULL,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  finalise_failure text,
  finalised_by uuid,
  finalised_at timestamptz,
  included_media_ids uuid[] NOT NULL,
  approved_labels jsonb,
  snapshot_sha256 text,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE case_parties (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  address text NOT NULL,
  phone text NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE visits (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  address text NOT NULL,
  arrived_at timestamptz NOT NULL,
  arrival_coordinates json,
  left_at timestamptz,
  departure_coordinates json,
  present_party_ids uuid[] NOT NULL,
  entered_afterwards boolean NOT NULL,
  outcome text,
  recipient_party_id uuid,
  recipient_capacity text NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  retracted_at timestamptz,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE inventory_items (
  firm_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  description text NOT NULL,
  quantity integer NOT NULL,
  serial_number text NOT NULL,
  unit_value json,
  photo_id uuid,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, firm_id),
  FOREIGN KEY (case_id, firm_id) REFERENCES cases
);

CREATE TABLE reference_counters (
  firm_id uuid NOT NULL REFERENCES firms,
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (firm_id, year)
);
