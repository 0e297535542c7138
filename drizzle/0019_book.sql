CREATE TABLE "book_clients" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"revision" uuid,
	"market" text NOT NULL,
	"read_at" timestamp with time zone NOT NULL,
	"replayed_on" date NOT NULL,
	"value_inr" numeric NOT NULL,
	"nav_date" date,
	"xirr_pct" numeric,
	"xirr_pending" boolean NOT NULL,
	"monthly_sips_inr" numeric NOT NULL,
	"last_trade_on" date,
	"missed_sips" integer NOT NULL,
	"doubted_funds" integer NOT NULL,
	"funds" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "book_revisions" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "book_clients" ADD CONSTRAINT "book_clients_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "book_revisions" ADD CONSTRAINT "book_revisions_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
-- A change to a fund's rows or own NAVs replaces the holding's token, and so comes here too.
CREATE FUNCTION revise_book_by_holdings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO book_revisions (client_id)
  SELECT DISTINCT client_id FROM changed WHERE type = 'mutual_fund' ORDER BY client_id
  ON CONFLICT (client_id) DO UPDATE SET revision = excluded.revision;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION revise_book_by_holding_ids() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO book_revisions (client_id)
  SELECT DISTINCT client_id FROM holdings WHERE id = ANY (ARRAY(SELECT holding_id FROM changed)) ORDER BY client_id
  ON CONFLICT (client_id) DO UPDATE SET revision = excluded.revision;
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  watched record;
BEGIN
  FOR watched IN
    SELECT * FROM
      (VALUES ('holdings', 'revise_book_by_holdings'), ('sips', 'revise_book_by_holding_ids'),
        ('nav_verdicts', 'revise_book_by_holding_ids')) AS tables (name, reviser),
      (VALUES ('insert', 'new'), ('update', 'new'), ('delete', 'old')) AS events (event, side)
  LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION %I()',
      'revise_book_' || watched.event, watched.event, watched.name, watched.side, watched.reviser
    );
  END LOOP;
END $$;
--> statement-breakpoint
-- Verdicts and a scheme's kind decide how its NAVs are read, so they replace the NAVs' token as `recordNavChange` does.
CREATE FUNCTION revise_navs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'schemes' THEN
    IF NOT EXISTS (SELECT FROM holdings WHERE scheme_code = NEW.code) THEN RETURN NULL; END IF;
  END IF;
  PERFORM pg_advisory_xact_lock(hashtextextended('navs', 0));
  INSERT INTO nav_changes (first_month) VALUES (date_trunc('month', current_date));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER revise_navs AFTER INSERT OR UPDATE OR DELETE ON nav_verdicts FOR EACH ROW EXECUTE FUNCTION revise_navs();
--> statement-breakpoint
CREATE TRIGGER revise_navs AFTER UPDATE ON schemes FOR EACH ROW
  WHEN (OLD.asset_class IS DISTINCT FROM NEW.asset_class OR OLD.category IS DISTINCT FROM NEW.category)
  EXECUTE FUNCTION revise_navs();
