CREATE EXTENSION IF NOT EXISTS cube;

-- Formats an instant as JavaScript's Date.prototype.toISOString does.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A point on the unit sphere. The straight-line distance between two of them
-- has the same order as the great-circle distance.
CREATE FUNCTION get_sphere_position(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE schools (
  id text COLLATE "C" PRIMARY KEY,
  -- The school's key in the directory that it was imported from.
  source_id text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  city text NOT NULL,
  state text NOT NULL CHECK (length(state) = 2),
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  timezone text NOT NULL,
  active boolean NOT NULL DEFAULT false,
  mascot text,
  color text CHECK (color ~ '^#[0-9A-F]{6}$'),
  logo_url text,
  -- Both are computed by src/schools/searchTerms.ts.
  sort_name text COLLATE "C" NOT NULL,
  search_terms tsvector NOT NULL,
  sphere_position cube NOT NULL
    GENERATED ALWAYS AS (get_sphere_position(lat, lng)) STORED
);

CREATE INDEX schools_sort_name_index ON schools (sort_name, id);
CREATE INDEX schools_search_terms_index ON schools USING gin (search_terms);
CREATE INDEX schools_sphere_position_index ON schools USING gist (sphere_position);
CREATE INDEX schools_active_index ON schools (id) WHERE active;

CREATE TABLE school_keys (
  school_id text COLLATE "C" PRIMARY KEY REFERENCES schools,
  -- The raw 32-byte Ed25519 key, as unpadded base64url.
  public_key text NOT NULL,
  -- AES-256-GCM under a key derived from SERVER_SECRET.
  encrypted_private_key bytea NOT NULL
);
