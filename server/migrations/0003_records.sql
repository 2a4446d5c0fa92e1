-- The change feed: the latest version of every record. A deleted record keeps this row, as its
-- tombstone, and loses the row in its collection's table.
CREATE TABLE record_versions (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  collection text NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  -- The version that this content had before a restore lost it. NULL after an ordinary write.
  recovered_version bigint,
  author_user_id uuid REFERENCES users ON DELETE SET NULL,
  updated_by_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The row of the collection's table as the API states it, written by the same statement, so that
  -- a pull reads one table and serializes no field. NULL in a tombstone.
  fields_json text,
  PRIMARY KEY (profile_id, collection, id),
  UNIQUE (profile_id, version)
);
CREATE INDEX ON record_versions (author_user_id);
CREATE INDEX ON record_versions (updated_by_user_id);

-- In the tables below, each column after `id` is a field of the collection's schema in snake case.

CREATE TABLE limit_sets (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  effective_from date NOT NULL,
  limits jsonb NOT NULL,
  protein_basis text CHECK (protein_basis IN ('foodOnly', 'foodPlusFormula')),
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE food_entries (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('food', 'quickAdd', 'recipe', 'unmeasured')),
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack', 'formula')),
  logged_at timestamptz NOT NULL,
  local_date date NOT NULL,
  food_id text,
  food_name text NOT NULL,
  food_details jsonb,
  amount double precision CHECK (amount > 0),
  unit text CHECK (unit IN ('g', 'oz', 'ml', 'serving')),
  serving_label text,
  grams double precision CHECK (grams > 0 AND grams <= 5000),
  per100g jsonb,
  nutrients jsonb NOT NULL,
  estimates jsonb NOT NULL,
  is_counted boolean NOT NULL,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON food_entries (profile_id, local_date);

CREATE TABLE custom_foods (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  brand text,
  barcode text CHECK (barcode ~ '^[0-9]{14}$'),
  per100g jsonb NOT NULL,
  base_unit text NOT NULL CHECK (base_unit IN ('g', 'ml')),
  label_basis text NOT NULL CHECK (label_basis IN ('per100', 'perServing')),
  serving_g double precision CHECK (serving_g > 0),
  serving_label text,
  food_group text NOT NULL,
  has_aspartame boolean NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE custom_recipes (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  ingredients jsonb NOT NULL,
  serving_count double precision NOT NULL CHECK (serving_count > 0),
  final_amount double precision CHECK (final_amount > 0),
  base_unit text NOT NULL CHECK (base_unit IN ('g', 'ml')),
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE food_preferences (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  food_id text NOT NULL,
  food_name text NOT NULL,
  per100g jsonb NOT NULL,
  estimates jsonb NOT NULL,
  food_details jsonb NOT NULL,
  is_favorite boolean NOT NULL,
  is_counted boolean NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE day_statuses (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  local_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('sick', 'notFullyLogged')),
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE emergency_cards (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  condition_details text NOT NULL,
  sick_day_plan text NOT NULL,
  contacts jsonb NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE mood_symptom_entries (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  at timestamptz NOT NULL,
  local_date date NOT NULL,
  mood smallint CHECK (mood BETWEEN 1 AND 5),
  symptoms jsonb NOT NULL,
  note text NOT NULL CHECK (length(note) <= 500),
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON mood_symptom_entries (profile_id, local_date);

CREATE TABLE medications (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  dose text NOT NULL,
  schedule text NOT NULL,
  active boolean NOT NULL,
  start_date date,
  stop_date date CHECK (stop_date >= start_date),
  note text NOT NULL,
  revisions jsonb NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE dose_entries (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  medication_id uuid NOT NULL,
  medication_name text NOT NULL,
  dose text NOT NULL,
  local_date date NOT NULL,
  scheduled_time text CHECK (scheduled_time ~ '^[0-2][0-9]:[0-5][0-9]$'),
  status text NOT NULL CHECK (status IN ('given', 'skipped')),
  at timestamptz NOT NULL,
  note text NOT NULL,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON dose_entries (profile_id, local_date);

CREATE TABLE lab_results (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  analyte text NOT NULL CHECK (analyte <> ''),
  value double precision NOT NULL CHECK (value >= 0),
  comparator text CHECK (comparator IN ('<', '>')),
  unit text NOT NULL,
  taken_at date NOT NULL,
  range_low double precision,
  range_high double precision CHECK (range_high >= range_low),
  specimen text CHECK (specimen IN ('bloodSpot', 'plasma', 'urine', 'other')),
  note text NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE diagnoses (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  diagnosed_at date,
  note text NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE device_links (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('healthStore', 'vendor')),
  status text NOT NULL CHECK (status IN ('connected', 'revoked', 'error')),
  last_sync_at timestamptz,
  provider text CHECK (provider IN ('appleHealth', 'healthConnect', 'googleHealth')),
  missing_metrics text[] NOT NULL,
  PRIMARY KEY (profile_id, id)
);

CREATE TABLE daily_activities (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  source text NOT NULL,
  steps integer CHECK (steps >= 0),
  resting_hr integer CHECK (resting_hr > 0),
  sleep_minutes integer CHECK (sleep_minutes >= 0),
  PRIMARY KEY (profile_id, id),
  UNIQUE (profile_id, date, source)
);
