-- A single row, which `sync:rotate-epoch` changes after a restore from backup.
CREATE TABLE sync_epoch (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  first_version bigint NOT NULL DEFAULT 1
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- Every table with a profile's data references this one ON DELETE CASCADE: the purge relies on it.
CREATE TABLE profiles (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (name <> ''),
  birth_date date NOT NULL,
  condition text NOT NULL CHECK (condition IN ('PKU', 'MSUD', 'HCU', 'TYR', 'OA', 'UCD')),
  tracked_nutrients text[] NOT NULL CHECK (cardinality(tracked_nutrients) > 0),
  units jsonb NOT NULL,
  estimate_policy text NOT NULL CHECK (estimate_policy IN ('unset', 'always', 'perFood')),
  -- Incremented by every write to the profile or its records. The row lock orders the writers.
  change_counter bigint NOT NULL,
  -- The value of change_counter at the last change to the profile itself.
  version bigint NOT NULL,
  -- The version at which the editable fields got their values. A recovery keeps the lost version.
  fields_version bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz
);

-- Outlives the purge, so that a phone's queued PUT cannot recreate a deleted profile.
CREATE TABLE used_profile_ids (id_hash bytea PRIMARY KEY);

-- A deleted profile has no memberships.
CREATE TABLE memberships (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'caregiver', 'self')),
  added_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (profile_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX ON memberships (profile_id, role) WHERE role IN ('owner', 'self');

-- Everyone who is or was a member, so that their records keep a name after they leave.
CREATE TABLE profile_authors (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (profile_id, user_id)
);
CREATE INDEX ON profile_authors (user_id);

CREATE TABLE invites (
  code text PRIMARY KEY CHECK (length(code) = 8),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('caregiver', 'self')),
  -- An open invite is expired once expires_at has passed.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'used', 'revoked')),
  created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (profile_id);

-- One row per period of consent. A profile is opted in while it has a row that is not withdrawn.
CREATE TABLE research_consents (
  participant_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text_version integer NOT NULL,
  consented_by uuid REFERENCES users ON DELETE SET NULL,
  consented_at timestamptz NOT NULL DEFAULT now(),
  -- The first calendar day whose records are exported.
  consent_date date NOT NULL,
  withdrawn_at timestamptz
);
CREATE UNIQUE INDEX ON research_consents (profile_id) WHERE withdrawn_at IS NULL;

CREATE TABLE idempotency_keys (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- No foreign key: after the account's deletion the id identifies nobody.
  user_id uuid NOT NULL,
  key text NOT NULL,
  PRIMARY KEY (profile_id, user_id, key)
);
