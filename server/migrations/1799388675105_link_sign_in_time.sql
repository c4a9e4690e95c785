-- Up Migration
-- When the session last redeemed a sign-in link, which replaces the current password as proof.
ALTER TABLE sessions ADD link_verified_at timestamptz;
