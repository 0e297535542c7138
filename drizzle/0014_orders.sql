CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"rationale" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "plans_client_id_index" ON "plans" USING btree ("client_id");
--> statement-breakpoint
ALTER TABLE "sips" ADD COLUMN "kind" text DEFAULT 'sip' NOT NULL, ADD COLUMN "to_holding_id" uuid;
--> statement-breakpoint
ALTER TABLE "sips" ADD CONSTRAINT "sips_to_holding_id_holdings_id_fk" FOREIGN KEY ("to_holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "sips_to_holding_id_index" ON "sips" USING btree ("to_holding_id");
--> statement-breakpoint
ALTER TABLE "recommendations" ADD COLUMN "plan_id" uuid, ADD COLUMN "plan_step" integer,
	ADD COLUMN "order_kind" text, ADD COLUMN "order_terms" jsonb, ADD COLUMN "holder_id" uuid,
	ADD COLUMN "from_holding_id" uuid, ADD COLUMN "to_holding_id" uuid, ADD COLUMN "sip_id" uuid,
	ADD COLUMN "sip_before" jsonb, ADD COLUMN "withdrawn_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_holder_id_holders_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."holders"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_from_holding_id_holdings_id_fk" FOREIGN KEY ("from_holding_id") REFERENCES "public"."holdings"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_to_holding_id_holdings_id_fk" FOREIGN KEY ("to_holding_id") REFERENCES "public"."holdings"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_sip_id_sips_id_fk" FOREIGN KEY ("sip_id") REFERENCES "public"."sips"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "recommendations_plan_id_index" ON "recommendations" USING btree ("plan_id");
--> statement-breakpoint
CREATE INDEX "recommendations_from_holding_id_index" ON "recommendations" USING btree ("from_holding_id");
--> statement-breakpoint
CREATE INDEX "recommendations_to_holding_id_index" ON "recommendations" USING btree ("to_holding_id");
--> statement-breakpoint
CREATE INDEX "recommendations_sip_id_index" ON "recommendations" USING btree ("sip_id");
--> statement-breakpoint
CREATE TRIGGER order_is_final BEFORE UPDATE OF plan_id, plan_step, order_kind, order_terms
ON recommendations FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_advice_change();
