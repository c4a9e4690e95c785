-- Up Migration
-- These rows tell a phone what became of an account whose records it stores. They outlive the
-- account, so they hold the SHA-256 digest of its id and no address.
CREATE TABLE deleted_accounts (user_id_hash bytea PRIMARY KEY);

-- Unconfirmed accounts that the reader of the mailbox opened or deleted by link.
CREATE TABLE claimed_accounts (
  user_id_hash bytea PRIMARY KEY,
  creator_password_hash text,
  password_expires_at timestamptz NOT NULL
);
