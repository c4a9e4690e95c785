-- Up Migration
CREATE TABLE strava_authorization_states (
  state_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON strava_authorization_states (user_id);

-- Strava issues one set of tokens per athlete, so an athlete belongs to one account at a time.
CREATE TABLE strava_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('connected', 'expired', 'revoked')),
  athlete_id text UNIQUE,
  authorization_id uuid,
  encrypted_tokens text,
  expired_at timestamptz,
  revocation_check_due_at timestamptz,
  revision integer NOT NULL DEFAULT 0
);

-- Only the ids that the webhook reported. Activities are stored on the phone.
CREATE TABLE strava_activity_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  activity_id text NOT NULL,
  revision integer NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, activity_id),
  FOREIGN KEY (user_id) REFERENCES strava_links ON DELETE CASCADE
);

-- Tokens that Strava has yet to revoke. They outlive the account, so a row refers to no user.
CREATE TABLE strava_pending_revocations (
  athlete_id text PRIMARY KEY,
  encrypted_tokens text NOT NULL,
  attempt_due_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);

-- State that every server process shares: the quota and the webhook belong to the Strava application.
CREATE TABLE strava_applications (
  client_id text PRIMARY KEY,
  quota_resets_at timestamptz,
  webhook_url_hash bytea,
  is_webhook_subscribed boolean NOT NULL DEFAULT false,
  webhook_check_due_at timestamptz
);
