-- Caches are checked against these tokens. They are random, not counted, so that no token can come back with other
-- data behind it after a rollback or a restore.
CREATE FUNCTION revise_holdings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE holdings SET revision = gen_random_uuid() WHERE id = ANY (ARRAY(SELECT DISTINCT holding_id FROM changed));
  RETURN NULL;
END $$;
--> statement-breakpoint
-- The daily file only adds to a scheme's last days. Its older NAVs have a token of their own, which changes when one of
-- them does or when the days since have grown many, so that a cache reloads just those last days.
CREATE FUNCTION revise_schemes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE schemes SET
    revision = gen_random_uuid(),
    settled_revision = CASE WHEN first_day > settled_through AND last_day < settled_through + 100
      THEN settled_revision ELSE gen_random_uuid() END,
    settled_through = CASE WHEN first_day > settled_through AND last_day < settled_through + 100
      THEN settled_through ELSE greatest(settled_through, last_day - 14) END
  FROM (SELECT scheme_code, min(date) AS first_day, max(date) AS last_day FROM changed GROUP BY scheme_code) AS spans
  WHERE code = spans.scheme_code;
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  watched record;
BEGIN
  FOR watched IN
    SELECT * FROM
      (VALUES ('fund_transactions', 'revise_holdings'), ('holding_navs', 'revise_holdings'), ('scheme_navs', 'revise_schemes'))
        AS tables (name, reviser),
      -- An update may move a row to another holding or day, so both of its sides count.
      (VALUES ('insert', 'new'), ('update', 'old'), ('update', 'new'), ('delete', 'old')) AS events (event, side)
  LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION %I()',
      concat_ws('_', 'revise', watched.event, watched.side), watched.event, watched.name, watched.side, watched.reviser
    );
  END LOOP;
END $$;
