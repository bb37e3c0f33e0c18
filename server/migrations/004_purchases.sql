CREATE TABLE orders (
  id text COLLATE "C" PRIMARY KEY,
  school_id text COLLATE "C" NOT NULL REFERENCES schools,
  number text COLLATE "C" NOT NULL,
  -- The event that was selected at the box office.
  event_id text COLLATE "C" REFERENCES events,
  -- The buyer. Null once the account is deleted.
  user_id text COLLATE "C" REFERENCES users ON DELETE SET NULL,
  staff_user_id text COLLATE "C" REFERENCES users ON DELETE SET NULL,
  channel text NOT NULL CHECK (channel IN ('app', 'boxoffice')),
  method text NOT NULL CHECK (method IN ('card', 'cash', 'plan')),
  status text NOT NULL CHECK (status IN ('pending', 'completed', 'declined')),
  total_cents integer NOT NULL CHECK (total_cents >= 0),
  tendered_cents integer CHECK (tendered_cents >= total_cents),
  created_at timestamptz NOT NULL,
  UNIQUE (school_id, number)
);

CREATE INDEX orders_user_id_index ON orders (user_id);
CREATE INDEX orders_staff_user_id_index ON orders (staff_user_id)
  WHERE staff_user_id IS NOT NULL;

CREATE TABLE order_items (
  order_id text COLLATE "C" REFERENCES orders,
  ticket_type_id text COLLATE "C" REFERENCES ticket_types,
  quantity integer NOT NULL CHECK (quantity > 0),
  unit_price_cents integer NOT NULL CHECK (unit_price_cents >= 0),
  PRIMARY KEY (order_id, ticket_type_id)
);

CREATE TABLE payment_plans (
  id text COLLATE "C" PRIMARY KEY,
  school_id text COLLATE "C" NOT NULL REFERENCES schools,
  user_id text COLLATE "C" REFERENCES users ON DELETE SET NULL,
  order_id text COLLATE "C" NOT NULL UNIQUE REFERENCES orders,
  name text NOT NULL,
  total_cents integer NOT NULL CHECK (total_cents > 0),
  -- The sum of the plan's succeeded installments.
  paid_cents integer NOT NULL DEFAULT 0,
  installment_cents integer NOT NULL CHECK (installment_cents > 0),
  first_due_date date NOT NULL,
  cancelled_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (paid_cents BETWEEN 0 AND total_cents)
);

CREATE INDEX payment_plans_user_id_index ON payment_plans (user_id);

CREATE TABLE installments (
  id text COLLATE "C" PRIMARY KEY,
  plan_id text COLLATE "C" NOT NULL REFERENCES payment_plans,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  provider_ref text,
  paid_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'succeeded') = (paid_at IS NOT NULL))
);

CREATE INDEX installments_plan_id_index ON installments (plan_id);

-- Installments are monthly from first_due_date, and payments cover the oldest
-- first. Both "next due" functions return null when nothing more is owed.
CREATE FUNCTION get_plan_next_due_date(plan payment_plans) RETURNS date
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN plan.cancelled_at IS NULL AND plan.paid_cents < plan.total_cents THEN
  (plan.first_due_date + make_interval(months => plan.paid_cents / plan.installment_cents))::date
END;

CREATE FUNCTION get_plan_next_due_cents(plan payment_plans) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN plan.cancelled_at IS NULL AND plan.paid_cents < plan.total_cents THEN
  least(
    plan.installment_cents - plan.paid_cents % plan.installment_cents,
    plan.total_cents - plan.paid_cents
  )
END;

-- A plan is past due once the school's calendar date is after its next due date.
CREATE FUNCTION get_plan_status(plan payment_plans, school_timezone text, instant timestamptz)
RETURNS text
LANGUAGE sql STABLE
RETURN CASE
  WHEN plan.cancelled_at IS NOT NULL THEN 'cancelled'
  WHEN plan.paid_cents = plan.total_cents THEN 'paid_off'
  WHEN get_plan_next_due_date(plan) < (instant AT TIME ZONE school_timezone)::date THEN 'past_due'
  ELSE 'active'
END;

-- A plan's unpaid due dates, oldest first, found by paying each in turn.
CREATE FUNCTION list_plan_due_dates(plan payment_plans, maximum_count integer)
RETURNS TABLE (due_date date, amount_cents integer)
LANGUAGE plpgsql IMMUTABLE ROWS 12 AS $$
BEGIN
  FOR due_index IN 1..maximum_count LOOP
    due_date := get_plan_next_due_date(plan);
    amount_cents := get_plan_next_due_cents(plan);
    EXIT WHEN due_date IS NULL;
    RETURN NEXT;
    plan.paid_cents := plan.paid_cents + amount_cents;
  END LOOP;
END;
$$;
