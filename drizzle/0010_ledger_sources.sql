CREATE TABLE "transaction_sources" (
	"transaction_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"import_id" uuid,
	"quality" text NOT NULL,
	"details" jsonb NOT NULL,
	CONSTRAINT "transaction_sources_transaction_id_position_pk" PRIMARY KEY("transaction_id","position")
);
--> statement-breakpoint
ALTER TABLE "fund_transactions" ADD COLUMN "bought_on" date;--> statement-breakpoint
ALTER TABLE "fund_transactions" ADD COLUMN "withheld_inr" numeric(15, 2);--> statement-breakpoint
ALTER TABLE "fund_transactions" ADD COLUMN "stands_alone" boolean DEFAULT false NOT NULL;--> statement-breakpoint

-- One fund's plain transfers of a day, whose units out and in are about a power of ten apart, were a change of face value.
WITH changes AS MATERIALIZED (
  SELECT array_agg(id) AS ids, gen_random_uuid() AS link_id,
    nullif(sum(units) FILTER (WHERE kind = 'sell'), 0) / nullif(sum(units) FILTER (WHERE kind = 'buy'), 0) AS ratio
  FROM fund_transactions WHERE origin = 'transfer' AND cause IS NULL AND link_id IS NULL AND reversed_on IS NULL
  GROUP BY holding_id, date
)
UPDATE fund_transactions SET link_id = changes.link_id FROM changes, unnest(ids) AS leg (id)
WHERE fund_transactions.id = leg.id
  AND abs(round(log(ratio))) BETWEEN 1 AND 3 AND abs(ratio / 10 ^ round(log(ratio)) - 1) <= 0.2;
--> statement-breakpoint

-- Links the other legs that were paired on each read, where their figures bear the pairing out.
DO $$
DECLARE
  pair record;
BEGIN
  CREATE TEMPORARY TABLE loose ON COMMIT DROP AS
  SELECT t.*, client_id, scheme_code,
    CASE WHEN origin = 'transfer' AND nav > 0 THEN units * nav ELSE amount_inr END AS worth
  FROM fund_transactions t JOIN holdings ON holdings.id = holding_id
  WHERE link_id IS NULL AND origin IN ('reinvest', 'switch', 'transfer') AND cause IS DISTINCT FROM 'opening';
  CREATE INDEX ON loose (client_id, date);
  ANALYZE loose;

  FOR pair IN
    SELECT way_out.id AS out_id, way_in.id AS in_id, gen_random_uuid() AS link_id
    FROM loose way_out JOIN loose way_in
      ON way_in.client_id = way_out.client_id AND way_in.date BETWEEN way_out.date - 10 AND way_out.date + 10
        AND way_in.origin = way_out.origin AND way_in.cause IS NOT DISTINCT FROM way_out.cause
        AND way_in.reversed_on IS NOT DISTINCT FROM way_out.reversed_on,
      LATERAL (SELECT
        way_in.date - way_out.date AS days,
        way_in.holding_id = way_out.holding_id AS in_one_fund,
        way_out.worth > 0 AND abs(way_in.worth - way_out.worth) <= way_out.worth * 0.02 AS same_worth,
        way_in.amount_inr = way_out.amount_inr AS same_amount,
        nullif(way_out.units, 0) / nullif(way_in.units, 0) AS ratio) facts
    WHERE way_out.kind <> 'buy' AND way_in.kind = 'buy' AND CASE
      WHEN way_out.origin = 'reinvest' THEN in_one_fund AND days = 0 AND same_amount
      WHEN way_out.cause = 'face_value' THEN in_one_fund
      WHEN way_out.cause IS NOT NULL OR way_out.reversed_on IS NOT NULL THEN false
      WHEN in_one_fund THEN way_out.origin = 'transfer' AND days >= 0 AND same_worth AND greatest(ratio, 1 / ratio) >= 1.25
      WHEN same_worth THEN days BETWEEN 0 AND 7
      ELSE way_out.origin = 'transfer' AND days = 0 AND (
        same_amount OR way_in.amount_inr = 0 OR way_in.scheme_code = way_out.scheme_code AND ratio = 1)
    END
    ORDER BY NOT in_one_fund, abs(days), NOT same_amount, abs(way_in.worth - way_out.worth), way_out.seq, way_in.seq
  LOOP
    IF NOT EXISTS (SELECT FROM fund_transactions WHERE id IN (pair.out_id, pair.in_id) AND link_id IS NOT NULL) THEN
      UPDATE fund_transactions SET link_id = pair.link_id WHERE id IN (pair.out_id, pair.in_id);
    END IF;
  END LOOP;
END $$;
--> statement-breakpoint
UPDATE fund_transactions SET stands_alone = true
WHERE origin = 'transfer' AND link_id IS NULL AND import_id IS NULL;
--> statement-breakpoint

-- Each imported or amended row gets sources that add up to its present figures. The first is the row as it was before
-- other imports changed it, but for what staff have edited since. Only registrars print stamp duty, and where its
-- amount was not kept, a duty of 0 says that the trade's amount holds it.
WITH stored AS NOT MATERIALIZED (
  SELECT *, jsonb_build_object(
    'date', date, 'origin', origin, 'cause', cause, 'units', units::text, 'nav', nav::text, 'amount', amount_inr::text
  ) AS trade, CASE WHEN units = round(units, 2) THEN 2 WHEN units = round(units, 3) THEN 3 ELSE 4 END AS unit_places
  FROM fund_transactions
  WHERE import_id IS NOT NULL OR id IN (SELECT transaction_id FROM statement_amendments)
), amended AS NOT MATERIALIZED (
  SELECT stored.id, a.import_id, created_at, added_duty, before, after, trade, unit_places,
    -- An import changed an imported row's amount only by duty, and a typed row's figures only by its own trade.
    stored.import_id IS NULL AND after ?| '{date, units, nav, amountInr}' AS has_trade,
    CASE WHEN stored.import_id IS NOT NULL AND added_duty AND (after ->> 'amountInr')::numeric = amount_inr
      THEN amount_inr - (before ->> 'amountInr')::numeric END AS duty,
    CASE WHEN (after ->> 'reversedOn')::date = reversed_on THEN reversed_on END AS reversed_on,
    stored.cause IS NOT DISTINCT FROM 'opening' AS is_opening
  FROM stored JOIN statement_amendments a ON transaction_id = stored.id AND a.import_id IS DISTINCT FROM stored.import_id
  JOIN statement_imports ON statement_imports.id = a.import_id
), sources AS (
  SELECT id, import_id, '-infinity'::timestamptz AS created_at,
    CASE WHEN import_id IS NULL OR cause = 'opening' THEN 'typed' WHEN own.has_duty THEN 'registrar' ELSE 'file' END AS quality,
    trade || coalesce((
      SELECT jsonb_object_agg(replace(key, 'amountInr', 'amount'), value ORDER BY created_at DESC)
      FROM amended, jsonb_each(before)
      WHERE amended.id = stored.id AND key IN ('date', 'units', 'nav', 'amountInr') AND (has_trade OR duty IS NOT NULL)
    ), '{}') AS trade,
    jsonb_build_object(
      'unitPlaces', CASE WHEN import_id IS NOT NULL THEN unit_places END,
      'stampDuty', CASE WHEN own.has_duty THEN '0' END,
      'cost', CASE WHEN kind = 'buy' AND origin = 'transfer' AND cause IS DISTINCT FROM 'face_value' AND (
        link_id IS NULL OR EXISTS (SELECT FROM amended WHERE amended.id = stored.id AND after ? 'linkId')
      ) THEN amount_inr::text END,
      'reversedOn', CASE WHEN NOT EXISTS (SELECT FROM amended WHERE amended.id = stored.id AND amended.reversed_on IS NOT NULL)
        THEN reversed_on END,
      'coversBefore', CASE WHEN cause = 'opening' AND import_id IS NOT NULL THEN coalesce((
        SELECT min(date) FROM fund_transactions next
        WHERE next.holding_id = stored.holding_id AND next.import_id = stored.import_id AND next.id <> stored.id
      ), date) END
    ) AS details
  FROM stored, LATERAL (SELECT EXISTS (
    SELECT FROM statement_amendments a WHERE transaction_id = stored.id AND a.import_id = stored.import_id AND added_duty
  ) AS has_duty) own
  UNION ALL
  -- An opening balance is cancelled by the history that explains it, which needs no source of its own.
  SELECT id, import_id, created_at, 'file', CASE WHEN has_trade THEN trade END,
    jsonb_build_object(
      'unitPlaces', unit_places,
      'stampDuty', CASE WHEN has_trade AND added_duty THEN '0' ELSE duty::text END,
      'reversedOn', reversed_on)
  FROM amended WHERE NOT is_opening AND (has_trade OR duty IS NOT NULL OR reversed_on IS NOT NULL)
)
INSERT INTO transaction_sources (transaction_id, position, import_id, quality, details)
SELECT id, row_number() OVER (PARTITION BY id ORDER BY created_at) - 1, import_id, quality,
  jsonb_strip_nulls(details) || CASE WHEN trade IS NULL THEN '{}' ELSE jsonb_build_object('trade', trade) END
FROM sources;
--> statement-breakpoint
DROP TABLE "statement_amendments";--> statement-breakpoint
ALTER TABLE "fund_transactions" DROP COLUMN "import_id";--> statement-breakpoint
ALTER TABLE "transaction_sources" ADD CONSTRAINT "transaction_sources_transaction_id_fund_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."fund_transactions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transaction_sources" ADD CONSTRAINT "transaction_sources_import_id_statement_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."statement_imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transaction_sources_import_id_index" ON "transaction_sources" USING btree ("import_id");
