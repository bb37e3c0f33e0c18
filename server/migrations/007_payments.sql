-- One row per client-generated id of an installment or an order. The primary
-- key serialises a request, its repetitions and an attempt to close its id.
CREATE TABLE payment_requests (
  kind text CHECK (kind IN ('installment', 'order')),
  id text COLLATE "C",
  -- A keyed hash of the request. Null when the id was closed before any
  -- request arrived.
  request_hash text,
  PRIMARY KEY (kind, id)
);

-- The card charge of a request. The brand and the last four digits are all
-- that is kept of the card.
CREATE TABLE charges (
  kind text,
  request_id text COLLATE "C",
  -- The id that the card processor knows.
  payment_id text COLLATE "C" NOT NULL UNIQUE,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  card_brand text NOT NULL,
  card_last_four text NOT NULL CHECK (card_last_four ~ '^\d{4}$'),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'succeeded', 'failed')),
  decline_message text,
  created_at timestamptz NOT NULL,
  -- When the settlement job next asks the processor, while status is pending.
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (kind, request_id),
  FOREIGN KEY (kind, request_id) REFERENCES payment_requests
);

CREATE INDEX charges_pending_index ON charges (kind, next_check_at)
  WHERE status = 'pending';
