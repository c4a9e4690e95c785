-- Up Migration
ALTER TABLE email_links
  DROP CONSTRAINT email_links_purpose_check,
  ADD CHECK (purpose IN ('sign-in', 'confirm-email', 'delete-account'));
