ALTER TABLE "recommendations" ADD COLUMN "reminded_at" timestamp (3) with time zone, ADD COLUMN "reference" text,
	ADD COLUMN "waiting_since" timestamp (3) with time zone, ADD COLUMN "waiting_note" text, ADD COLUMN "waiting_by" text;
--> statement-breakpoint
DROP INDEX "actions_totals";
--> statement-breakpoint
CREATE INDEX "actions_totals" ON "recommendations" USING btree ("action_status","client_id","owner_id","email_id","decided_at","amount_inr","order_kind","waiting_since","closed_at","transaction_id","id") WHERE "recommendations"."action_status" is not null;
--> statement-breakpoint
CREATE INDEX "actions_open" ON "recommendations" USING btree ("decided_at","id") WHERE "recommendations"."action_status" in ('not_started', 'in_progress');
--> statement-breakpoint
CREATE TABLE "order_matches" (
	"recommendation_id" uuid PRIMARY KEY NOT NULL,
	"transaction_id" uuid NOT NULL,
	CONSTRAINT "order_matches_transaction_id_unique" UNIQUE("transaction_id")
);
--> statement-breakpoint
ALTER TABLE "order_matches" ADD CONSTRAINT "order_matches_recommendation_id_recommendations_id_fk" FOREIGN KEY ("recommendation_id") REFERENCES "public"."recommendations"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "order_matches" ADD CONSTRAINT "order_matches_transaction_id_fund_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."fund_transactions"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"about_id" uuid NOT NULL,
	"is_reminder" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "news" ADD CONSTRAINT "news_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "news_client_id_index" ON "news" USING btree ("client_id");
--> statement-breakpoint
CREATE TABLE "news_opt_outs" (
	"client_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "news_opt_outs" ADD CONSTRAINT "news_opt_outs_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint

-- An order's folios are those of the holdings that it names. Advice with no order has all of the client's in its fund.
CREATE FUNCTION action_folios(r recommendations) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT h.meta ->> 'folio' FROM holdings h
    WHERE h.client_id = r.client_id AND h.type = 'mutual_fund' AND h.meta ->> 'folio' IS NOT NULL AND CASE
      WHEN r.order_kind IS NOT NULL THEN h.id IN (r.from_holding_id, r.to_holding_id)
      WHEN r.scheme_code IS NOT NULL THEN h.scheme_code = r.scheme_code
      ELSE lower(h.name) = lower(r.instrument)
    END
    GROUP BY 1 ORDER BY bool_or(h.id = r.from_holding_id) DESC, 1);
END $$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION fill_action_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := translate(concat_ws(E'\n ', '', (SELECT name FROM users WHERE id = NEW.client_id),
    (SELECT name FROM holders WHERE id = NEW.holder_id), NEW.title, NEW.instrument,
    (SELECT name FROM schemes WHERE code = NEW.scheme_code AND NEW.order_kind IS NULL),
    array_to_string(action_folios(NEW), ' '), NEW.reference), U&'\2018\2019', '''''');
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER search_follows_action BEFORE UPDATE ON recommendations FOR EACH ROW
WHEN (NEW.status = 'approved' AND (OLD.reference, OLD.from_holding_id, OLD.to_holding_id)
  IS DISTINCT FROM (NEW.reference, NEW.from_holding_id, NEW.to_holding_id)) EXECUTE FUNCTION fill_action_search();
--> statement-breakpoint
CREATE FUNCTION refill_search_of_folio() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE recommendations r SET search_text = NULL WHERE client_id = NEW.client_id AND status = 'approved'
    AND (NEW.id IN (from_holding_id, to_holding_id)
      OR order_kind IS NULL AND coalesce(r.scheme_code = NEW.scheme_code, lower(instrument) = lower(NEW.name)));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER search_follows_new_folio AFTER INSERT ON holdings FOR EACH ROW
WHEN (NEW.meta ->> 'folio' IS NOT NULL) EXECUTE FUNCTION refill_search_of_folio();
--> statement-breakpoint
CREATE TRIGGER search_follows_folio AFTER UPDATE OF meta ON holdings FOR EACH ROW
WHEN (OLD.meta ->> 'folio' IS DISTINCT FROM NEW.meta ->> 'folio') EXECUTE FUNCTION refill_search_of_folio();
--> statement-breakpoint
CREATE FUNCTION refill_search_of_holder() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE recommendations SET search_text = NULL WHERE client_id = NEW.client_id AND status = 'approved' AND holder_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER search_follows_holder AFTER UPDATE OF name ON holders FOR EACH ROW EXECUTE FUNCTION refill_search_of_holder();
--> statement-breakpoint
UPDATE recommendations SET search_text = NULL WHERE status = 'approved';
