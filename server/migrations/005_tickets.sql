CREATE TABLE season_tickets (
  id text COLLATE "C" PRIMARY KEY,
  -- The season ticket that was bought: this row, unless a transfer created it.
  original_id text COLLATE "C" NOT NULL,
  season_id text COLLATE "C" NOT NULL REFERENCES seasons,
  type_id text COLLATE "C" NOT NULL REFERENCES ticket_types,
  order_id text COLLATE "C" NOT NULL REFERENCES orders,
  owner_user_id text COLLATE "C" REFERENCES users ON DELETE SET NULL,
  seat text,
  lot text,
  status text NOT NULL DEFAULT 'valid' CHECK (status IN ('valid', 'voided', 'refunded')),
  transferred_at timestamptz
);

CREATE INDEX season_tickets_original_id_index ON season_tickets (original_id);
CREATE INDEX season_tickets_season_id_index ON season_tickets (season_id);
CREATE INDEX season_tickets_order_id_index ON season_tickets (order_id);
CREATE INDEX season_tickets_owner_user_id_index ON season_tickets (owner_user_id);

CREATE TABLE tickets (
  id text COLLATE "C" PRIMARY KEY,
  school_id text COLLATE "C" NOT NULL,
  number text COLLATE "C" NOT NULL,
  event_id text COLLATE "C" NOT NULL,
  type_id text COLLATE "C" NOT NULL REFERENCES ticket_types,
  order_id text COLLATE "C" NOT NULL REFERENCES orders,
  season_ticket_id text COLLATE "C" REFERENCES season_tickets,
  -- For a pass that was transferred on its own: the season ticket that it left.
  source_season_ticket_id text COLLATE "C" REFERENCES season_tickets,
  owner_user_id text COLLATE "C" REFERENCES users ON DELETE SET NULL,
  seat text,
  lot text,
  status text NOT NULL DEFAULT 'valid'
    CHECK (status IN ('valid', 'used', 'voided', 'refunded')),
  qr_payload text NOT NULL,
  wallet_added boolean NOT NULL DEFAULT false,
  used_at timestamptz,
  used_gate text,
  -- The earliest admission, which used_at and used_gate describe. It has no
  -- foreign key: scans are never deleted, and the check would slow every upload.
  used_scan_id text COLLATE "C",
  void_reason text,
  transferred_at timestamptz,
  -- The transaction that issued the ticket or last changed its admission
  -- state. Unlike a timestamp or a sequence value, it lets a manifest cursor
  -- find a transaction that commits late.
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (school_id, number),
  FOREIGN KEY (event_id, school_id) REFERENCES events (id, school_id)
);

CREATE INDEX tickets_owner_user_id_index ON tickets (owner_user_id);
CREATE INDEX tickets_order_id_index ON tickets (order_id);
CREATE INDEX tickets_change_xid_index ON tickets (event_id, change_xid, id);
CREATE UNIQUE INDEX tickets_season_pass_index ON tickets (season_ticket_id, event_id)
  WHERE season_ticket_id IS NOT NULL;
CREATE INDEX tickets_source_season_ticket_id_index ON tickets (source_season_ticket_id)
  WHERE source_season_ticket_id IS NOT NULL;

CREATE FUNCTION set_change_xid() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END;
$$;

CREATE TRIGGER tickets_change_xid_trigger
BEFORE UPDATE OF status, used_at, used_gate ON tickets
FOR EACH ROW EXECUTE FUNCTION set_change_xid();
