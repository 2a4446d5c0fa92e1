CREATE DOMAIN catalog_amount AS double precision CHECK (VALUE >= 0);

CREATE TABLE foods (
  -- usda-<NDB number>, bls-<BLS code>, gtin-<barcode> or fdc-<FDC id>.
  id text PRIMARY KEY,
  -- A compact reference for the in-memory search index.
  search_key bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  dataset text NOT NULL CHECK (dataset IN ('usdaSr28', 'usdaSrLegacy', 'bls', 'usdaBranded')),
  dataset_id text NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  -- Other names that the source gives the food. Searched, never shown.
  alternative_names text,
  -- True when USDA's dietary surveys use the food, which means that people often eat it.
  is_common boolean NOT NULL,
  brand text,
  barcode text UNIQUE CHECK (barcode ~ '^\d{14}$'),
  base_unit text NOT NULL CHECK (base_unit IN ('g', 'ml')),
  serving_g double precision CHECK (serving_g > 0),
  servings jsonb NOT NULL,
  food_group text NOT NULL,
  has_aspartame boolean NOT NULL,
  -- Amounts per 100 of base_unit. NULL is unknown.
  kcal catalog_amount,
  protein_g catalog_amount,
  phe_mg catalog_amount,
  leu_mg catalog_amount,
  ile_mg catalog_amount,
  val_mg catalog_amount,
  met_mg catalog_amount,
  lys_mg catalog_amount,
  tyr_mg catalog_amount,
  -- NULL for every food that is not a medical formula.
  protein_equivalent_g catalog_amount
);

-- One row per completed import. The highest id is the catalog version.
CREATE TABLE food_imports (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  dataset text NOT NULL,
  -- The sizes and modification times of the source files.
  fingerprint text NOT NULL,
  food_count integer NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);
