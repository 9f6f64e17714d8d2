CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  -- Incremented by each password change or reset.
  password_version integer NOT NULL,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL
);

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text NOT NULL,
  -- The session authenticates only while this equals the user's.
  password_version integer NOT NULL,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX ON sessions (user_id);

-- A session has several valid token pairs until the server learns which one the device received.
CREATE TABLE session_tokens (
  refresh_token_hash text PRIMARY KEY,
  access_token_hash text NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  previous_refresh_token_hash text,
  issued_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);

-- Token hashes that belong to nobody and grant nothing. They let the phone of a deleted user learn
-- that it must delete the firm's data.
CREATE TABLE token_tombstones (token_hash text PRIMARY KEY);

CREATE TABLE password_reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  -- NULL when the server's operator issued the code.
  issuer_user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  -- No foreign key: the row outlives the user, as the record that the request was honoured.
  user_id uuid NOT NULL UNIQUE,
  requested_at timestamptz NOT NULL,
  deadline_at timestamptz NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'done'))
);

CREATE TABLE firms (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  address text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL,
  language text NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL,
  invite_code text UNIQUE,
  created_at timestamptz NOT NULL,
  -- The change sequence number of this row.
  change_seq bigint NOT NULL DEFAULT 1,
  -- The highest change sequence number given to any row of the firm.
  last_change_seq bigint NOT NULL DEFAULT 1,
  -- Random, so that restoring one backup twice never repeats an epoch.
  restore_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The head of the audit hash chain, which reveals the removal of its newest events.
  last_audit_index integer NOT NULL DEFAULT 0,
  last_audit_hash text NOT NULL DEFAULT ''
);

CREATE TABLE members (
  firm_id uuid NOT NULL REFERENCES firms,
  id uuid NOT NULL,
  user_id uuid UNIQUE REFERENCES users,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('officer', 'clerk', 'admin')),
  active boolean NOT NULL,
  deleted_at timestamptz,
  change_seq bigint NOT NULL,
  -- Incremented by a role change, which makes the member's pull cursors obsolete.
  scope_epoch integer NOT NULL DEFAULT 0,
  last_synced_at timestamptz,
  PRIMARY KEY (firm_id, id)
);

-- rate-limiter-flexible requires these columns in this order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
