CREATE TABLE reports (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  sections text[] NOT NULL CHECK (cardinality(sections) > 0),
  -- The PDF names no member, so that deleting an account leaves no name in it.
  content bytea NOT NULL,
  author_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON reports (author_user_id);
