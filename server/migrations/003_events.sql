CREATE TABLE seasons (
  id text COLLATE "C" PRIMARY KEY,
  school_id text COLLATE "C" NOT NULL REFERENCES schools,
  name text NOT NULL,
  UNIQUE (school_id, name),
  UNIQUE (id, school_id)
);

CREATE TABLE events (
  id text COLLATE "C" PRIMARY KEY,
  school_id text COLLATE "C" NOT NULL REFERENCES schools,
  season_id text COLLATE "C",
  sport text NOT NULL,
  opponent text NOT NULL,
  home boolean NOT NULL,
  venue text NOT NULL,
  starts_at timestamptz NOT NULL,
  status text NOT NULL
    CHECK (status IN ('scheduled', 'live', 'final', 'postponed', 'cancelled')),
  score_us integer CHECK (score_us >= 0),
  score_them integer CHECK (score_them >= 0),
  gates text[] NOT NULL,
  UNIQUE (id, school_id),
  FOREIGN KEY (season_id, school_id) REFERENCES seasons (id, school_id)
);

CREATE INDEX events_school_id_index ON events (school_id, starts_at);
CREATE INDEX events_season_id_index ON events (season_id);

CREATE TABLE ticket_types (
  id text COLLATE "C" PRIMARY KEY,
  school_id text COLLATE "C" NOT NULL,
  event_id text COLLATE "C",
  season_id text COLLATE "C",
  kind text NOT NULL CHECK (kind IN ('season', 'single', 'tailgate')),
  name text NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  capacity integer NOT NULL,
  -- Tickets (or season tickets) that are valid or used, plus reservations.
  sold integer NOT NULL DEFAULT 0,
  gate text,
  -- Creation order, which is the display order.
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  CHECK (sold BETWEEN 0 AND capacity),
  CHECK ((kind = 'season') = (season_id IS NOT NULL)),
  CHECK ((kind = 'season') = (event_id IS NULL)),
  UNIQUE (event_id, name),
  UNIQUE (season_id, name),
  FOREIGN KEY (event_id, school_id) REFERENCES events (id, school_id),
  FOREIGN KEY (season_id, school_id) REFERENCES seasons (id, school_id)
);
