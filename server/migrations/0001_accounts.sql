CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lowercased by the server.
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  name text,
  display_name text NOT NULL GENERATED ALWAYS AS (coalesce(name, split_part(email, '@', 1))) STORED,
  birth_date date NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per issued pair of tokens.
CREATE TABLE session_tokens (
  refresh_token_hash bytea PRIMARY KEY,
  access_token_hash bytea NOT NULL UNIQUE,
  access_token_expires_at timestamptz NOT NULL,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The number of refreshes between the sign-in and this pair.
  generation integer NOT NULL,
  -- When another refresh token of the same or a later generation was first used.
  superseded_at timestamptz
);
CREATE INDEX ON session_tokens (session_id);

CREATE TABLE password_reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds.
-- Unlogged, so that requests from one address do not queue for a disk flush. A crash empties it.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
