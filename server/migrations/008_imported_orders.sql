-- What `tickets import` has issued, so that a repeated file issues nothing twice.
CREATE TABLE imported_orders (
  order_id text COLLATE "C" PRIMARY KEY REFERENCES orders,
  school_id text COLLATE "C" NOT NULL REFERENCES schools,
  -- A keyed hash of the order's rows, which does not reveal their email.
  fingerprint text COLLATE "C" NOT NULL,
  -- The ticket office's own id for the order.
  reference text,
  -- The latest import whose file held the order.
  import_id text COLLATE "C" NOT NULL,
  UNIQUE (school_id, fingerprint)
);
