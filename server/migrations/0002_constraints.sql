-- Adds the reviews in `changed` to their products' ratings, or with -1 takes them away. Being a
-- trigger, it also sees the reviews that go with a deleted account.
CREATE FUNCTION count_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := TG_ARGV[0];
  review record;
  average double precision;
BEGIN
  PERFORM pg_advisory_xact_lock_shared(hashtext('halbeej.prices'));
  FOR review IN SELECT product_id, stars FROM changed ORDER BY product_id LOOP
    UPDATE products SET
      star_counts[review.stars] = star_counts[review.stars] + step,
      rating_sum = rating_sum + step * review.stars,
      rating_count = rating_count + step
    WHERE id = review.product_id RETURNING rating INTO average;
    UPDATE shelf_prices SET rating = average
    WHERE product_id = review.product_id AND rating <> average;
    UPDATE product_tags SET rating = average
    WHERE product_id = review.product_id AND rating <> average;
  END LOOP;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER reviews_added AFTER INSERT ON reviews REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION count_reviews('1');
--> statement-breakpoint
CREATE TRIGGER reviews_edited_from AFTER UPDATE ON reviews REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION count_reviews('-1');
--> statement-breakpoint
CREATE TRIGGER reviews_edited_to AFTER UPDATE ON reviews REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION count_reviews('1');
--> statement-breakpoint
CREATE TRIGGER reviews_removed AFTER DELETE ON reviews REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION count_reviews('-1');
--> statement-breakpoint
-- An order counts as a sale, on the Indian day that it was made, from `placed` unless cancelled.
CREATE FUNCTION sale_of(status text, created_at timestamptz, net_paise bigint)
RETURNS SETOF sales_tally LANGUAGE sql STABLE AS $$
  SELECT (created_at AT TIME ZONE INTERVAL '+05:30')::date, 1, net_paise
  WHERE status NOT IN ('pending_payment', 'payment_failed', 'cancelled')
$$;
--> statement-breakpoint
CREATE FUNCTION tally_new_orders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sales_tally
  SELECT day, sum(orders), sum(sales_paise)
  FROM added, sale_of(status, created_at, total_paise - refunded_paise)
  GROUP BY day;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION tally_changed_orders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sales_tally
  SELECT day, sum(orders), sum(sales_paise)
  FROM (
    SELECT day, orders, sales_paise
    FROM added, sale_of(status, created_at, total_paise - refunded_paise)
    UNION ALL
    SELECT day, -orders, -sales_paise
    FROM removed, sale_of(status, created_at, total_paise - refunded_paise)
  ) AS differences
  GROUP BY day
  HAVING sum(orders) <> 0 OR sum(sales_paise) <> 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tally_new_orders AFTER INSERT ON orders
REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION tally_new_orders();
--> statement-breakpoint
CREATE TRIGGER tally_changed_orders AFTER UPDATE ON orders
REFERENCING OLD TABLE AS removed NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION tally_changed_orders();
--> statement-breakpoint
-- A listing is one machine. Both ends count: the default bounds would make a one-day rental empty.
ALTER TABLE rentals ADD CONSTRAINT rentals_never_double_booked
EXCLUDE USING gist (listing_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
WHERE (status IN ('confirmed', 'in_use'));
