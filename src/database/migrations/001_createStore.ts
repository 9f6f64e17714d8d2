// A child row can arrive before its case, so no table has a foreign key.
const SYNCED_TABLES = [
  `CREATE TABLE firms (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    language TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    currency TEXT NOT NULL,
    invite_code TEXT,
    created_at TEXT NOT NULL
  )`,
  `CREATE TABLE members (
    id TEXT PRIMARY KEY,
    firm_id TEXT NOT NULL,
    user_id TEXT,
    display_name TEXT NOT NULL,
    role TEXT NOT NULL,
    active INTEGER NOT NULL,
    deleted_at TEXT
  )`,
  `CREATE TABLE cases (
    id TEXT PRIMARY KEY,
    firm_id TEXT NOT NULL,
    reference TEXT,
    type TEXT NOT NULL,
    status TEXT NOT NULL,
    due_date TEXT NOT NULL,
    planned_visit_at TEXT,
    assignee_id TEXT,
    assigned_at TEXT,
    assigned_by TEXT,
    photo_count INTEGER NOT NULL,
    doc_count INTEGER NOT NULL,
    has_conflict INTEGER NOT NULL,
    created_by TEXT NOT NULL,
    creation_date TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    closed_at TEXT,
    archived_at TEXT,
    withdrawn_at TEXT,
    list_status TEXT GENERATED ALWAYS AS (iif(withdrawn_at IS NULL, status, 'withdrawn')) STORED,
    withdrawal_reason TEXT,
    former_details TEXT NOT NULL,
    review_comment TEXT,
    review_comment_by TEXT,
    search_text TEXT NOT NULL,
    title TEXT NOT NULL,
    client_name TEXT NOT NULL,
    address TEXT NOT NULL,
    description TEXT NOT NULL
  )`,
  `CREATE TABLE photos (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    photo_number INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    caption TEXT NOT NULL,
    area_label TEXT NOT NULL,
    capture_source TEXT NOT NULL,
    taken_at TEXT,
    lat REAL,
    lng REAL,
    accuracy_m REAL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    media_url TEXT,
    author_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    deleted_at TEXT,
    PRIMARY KEY (case_id, id)
  )`,
  `CREATE TABLE documents (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    media_url TEXT,
    author_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    deleted_at TEXT,
    PRIMARY KEY (case_id, id)
  )`,
  `CREATE TABLE notes (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    search_text TEXT NOT NULL,
    text TEXT NOT NULL,
    site_observation INTEGER NOT NULL,
    author_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    retracted_at TEXT,
    PRIMARY KEY (case_id, id)
  )`,
  `CREATE TABLE reports (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    status TEXT NOT NULL,
    draft_state TEXT,
    ai_assisted INTEGER NOT NULL,
    revision TEXT NOT NULL,
    updated_by TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    finalise_failure TEXT,
    finalised_by TEXT,
    finalised_at TEXT,
    snapshot_sha256 TEXT,
    photo_ids_by_number TEXT NOT NULL,
    included_media_ids TEXT NOT NULL,
    approved_labels TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (case_id, id)
  )`,
  `CREATE TABLE case_parties (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    search_text TEXT NOT NULL,
    name TEXT NOT NULL,
    role TEXT NOT NULL,
    address TEXT NOT NULL,
    phone TEXT NOT NULL,
    author_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    deleted_at TEXT,
    PRIMARY KEY (case_id, id)
  )`,
  `CREATE TABLE visits (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    address TEXT NOT NULL,
    arrived_at TEXT NOT NULL,
    arrival_coordinates TEXT NOT NULL,
    left_at TEXT,
    departure_coordinates TEXT NOT NULL,
    present_party_ids TEXT NOT NULL,
    entered_afterwards INTEGER NOT NULL,
    outcome TEXT,
    recipient_party_id TEXT,
    recipient_capacity TEXT NOT NULL,
    author_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    retracted_at TEXT,
    PRIMARY KEY (case_id, id)
  )`,
  `CREATE TABLE inventory_items (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    description TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    serial_number TEXT NOT NULL,
    unit_value TEXT NOT NULL,
    photo_id TEXT,
    author_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    deleted_at TEXT,
    PRIMARY KEY (case_id, id)
  )`,
];

// Each sort column has an index with and without the assignee. All hold `due_date`, so that the
// overdue filter reads no table row.
const CASE_LIST_INDEXES = [
  'CREATE INDEX case_list_by_due_date ON cases (list_status, due_date, id)',
  'CREATE INDEX case_list_by_creation ON cases (list_status, created_at, id, due_date)',
  'CREATE INDEX case_list_by_update ON cases (list_status, updated_at, id, due_date)',
  'CREATE INDEX assigned_by_due_date ON cases (assignee_id, list_status, due_date, id)',
  'CREATE INDEX assigned_by_creation ON cases (assignee_id, list_status, created_at, id, due_date)',
  'CREATE INDEX assigned_by_update ON cases (assignee_id, list_status, updated_at, id, due_date)',
  'CREATE TABLE search_documents (case_id TEXT PRIMARY KEY, search_text TEXT NOT NULL)',
];

// Partial, so that a row without the date adds nothing to the first sync.
const AGENDA_AND_ACTIVITY_INDEXES = [
  `CREATE INDEX cases_by_planned_visit ON cases (planned_visit_at, id, list_status)
    WHERE planned_visit_at IS NOT NULL`,
  `CREATE INDEX assigned_by_planned_visit ON cases (assignee_id, planned_visit_at, id, list_status)
    WHERE planned_visit_at IS NOT NULL`,
  'CREATE INDEX cases_by_closing ON cases (closed_at) WHERE closed_at IS NOT NULL',
  `CREATE INDEX reports_by_finalisation ON reports (finalised_at, case_id)
    WHERE finalised_at IS NOT NULL`,
  'CREATE INDEX photos_by_creation ON photos (created_at, case_id) WHERE deleted_at IS NULL',
];

const SYNC_BOOKKEEPING = [
  `CREATE TABLE sync_state (
    cursor TEXT,
    is_pull_complete INTEGER NOT NULL,
    store_created_at TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP,
    last_synced_at TEXT
  )`,
  'INSERT INTO sync_state (is_pull_complete) VALUES (0)',
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    case_id TEXT NOT NULL,
    target_id TEXT NOT NULL,
    type TEXT NOT NULL,
    state TEXT NOT NULL,
    error_code TEXT,
    error_message TEXT,
    waiting_since_ms INTEGER,
    received_at TEXT,
    confirmed_at TEXT,
    mutation_json TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_state ON outbox (state, case_id)',
  `CREATE TABLE server_copies (
    case_id TEXT NOT NULL,
    id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    row_json TEXT,
    PRIMARY KEY (case_id, id)
  )`,
  'CREATE TABLE stale_rows (id TEXT PRIMARY KEY) WITHOUT ROWID',
];

const LOCAL_TABLES = [
  `CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    case_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    relative_path TEXT NOT NULL,
    state TEXT NOT NULL,
    attempt_count INTEGER NOT NULL,
    error_code TEXT,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX uploads_by_case ON uploads (case_id)',
  `CREATE VIEW orphaned_drafts AS
    SELECT * FROM text_drafts
    WHERE NOT EXISTS (SELECT 1 FROM cases WHERE id = case_id AND status != 'archived')`,
  // A photo or document counts once: as its mutation until that is accepted, then as its upload.
  // Only a damaged file fails before that, and it counts separately.
  `CREATE VIEW queued_items AS
    SELECT case_id, target_id, state = 'rejected' AS has_failed
    FROM outbox
    WHERE state IN ('pending', 'sent', 'rejected')
    UNION ALL
    SELECT case_id, id, state = 'failed'
    FROM uploads
    WHERE state = 'failed' OR id NOT IN (
      SELECT target_id FROM outbox
      WHERE state IN ('pending', 'sent', 'rejected')
        AND type IN ('photo.create', 'document.create')
    )
    UNION ALL
    SELECT case_id, kind, TRUE FROM orphaned_drafts`,
  `CREATE TABLE audit_events (
    case_id TEXT NOT NULL,
    event_index INTEGER NOT NULL,
    event_json TEXT NOT NULL,
    PRIMARY KEY (case_id, event_index)
  )`,
  `CREATE TABLE cached_files (
    file_name TEXT PRIMARY KEY,
    case_id TEXT NOT NULL,
    media_id TEXT,
    size_bytes INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL
  )`,
  'CREATE TABLE pending_exports (id TEXT PRIMARY KEY, case_id TEXT, request_json TEXT NOT NULL)',
  'CREATE TABLE opened_assignments (case_id TEXT PRIMARY KEY, assigned_at TEXT NOT NULL)',
  `CREATE TABLE text_drafts (
    case_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    content_json TEXT NOT NULL,
    PRIMARY KEY (case_id, kind)
  )`,
];

export const CREATE_STORE = [
  ...SYNCED_TABLES,
  ...CASE_LIST_INDEXES,
  ...AGENDA_AND_ACTIVITY_INDEXES,
  ...SYNC_BOOKKEEPING,
  ...LOCAL_TABLES,
];
