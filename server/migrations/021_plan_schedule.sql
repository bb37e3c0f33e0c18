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
