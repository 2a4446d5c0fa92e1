-- A trusted extension: the owner of the database can create it.
CREATE EXTENSION IF NOT EXISTS cube;

-- A point on the unit sphere. Straight-line distance between two orders like great-circle distance.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE places (
  -- osm-<element type>-<element id>, or confirmed-<hash of the name and position>.
  id text PRIMARY KEY,
  is_confirmed boolean NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  type text NOT NULL CHECK (type IN ('store', 'restaurant')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  position cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
  note text NOT NULL,
  address text,
  website text,
  evidence jsonb NOT NULL,
  city text,
  -- Normalized forms, against which a typed city or postcode is matched.
  city_key text,
  postcode_key text
);

CREATE INDEX places_position_index ON places USING gist (position) WHERE NOT is_confirmed;
CREATE INDEX places_confirmed_position_index ON places USING gist (position) WHERE is_confirmed;
CREATE INDEX places_city_key_index ON places (city_key);
CREATE INDEX places_postcode_key_index ON places (postcode_key);
