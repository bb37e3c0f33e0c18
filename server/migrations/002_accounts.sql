-- The only table that holds an email address. Every reference to a user either
-- cascades or is set to null, so deleting the row anonymises the rest.
CREATE TABLE users (
  id text COLLATE "C" PRIMARY KEY,
  email text COLLATE "C" NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  -- Null until the first sign-in.
  school_id text COLLATE "C" REFERENCES schools,
  push_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE staff_roles (
  user_id text COLLATE "C" REFERENCES users ON DELETE CASCADE,
  school_id text COLLATE "C" REFERENCES schools,
  role text CHECK (role IN ('gate', 'boxoffice')),
  PRIMARY KEY (user_id, school_id, role)
);

CREATE TABLE sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL,
  push_token text COLLATE "C" UNIQUE
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hash text COLLATE "C" PRIMARY KEY,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The columns are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
