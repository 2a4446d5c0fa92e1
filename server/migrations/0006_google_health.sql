-- An OAuth flow in progress. A new flow replaces the member's previous one.
CREATE TABLE google_health_authorizations (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state_hash bytea NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (profile_id, user_id)
);

-- The credentials behind a vendor device link. They are never synced or exported.
CREATE TABLE google_health_connections (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_link_id uuid NOT NULL,
  -- Unique, because Google revokes all of an account's tokens together.
  account_hash text NOT NULL UNIQUE,
  encrypted_refresh_token text NOT NULL,
  granted_metrics text[] NOT NULL
);

CREATE INDEX ON google_health_connections (user_id);
