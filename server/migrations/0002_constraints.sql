-- Adds the reviews in `changed` to their products' ratings, or with -1 takes them away. Being a
-- trigger, it also sees the reviews that go with a deleted account.
CREATE FUNCTION count_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := TG_ARGV[0];
  review record;
  average double precision;
BEGIN
  FOR review IN SELECT product_id, stars FROM changed ORDER BY product_id LOOP
    UPDATE products SET
      star_counts[review.stars] = star_counts[review.stars] + step,
      rating_sum = rating_sum + step * review.stars,
      rating_count = rating_count + step
    WHERE id = review.product_id RETURNING rating INTO average;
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
