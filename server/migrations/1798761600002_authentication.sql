-- Up Migration
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  selector_hash bytea NOT NULL UNIQUE,
  refresh_token_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A link belongs to an address, because a magic link may precede the account.
CREATE TABLE email_links (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign-in', 'confirm-email')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_links (email);

CREATE TABLE attempt_counters (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
