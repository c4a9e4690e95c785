-- Up Migration
-- True until the account's first authenticated request shows that a phone has received a session.
ALTER TABLE users ADD is_new boolean NOT NULL DEFAULT false;
