CREATE TABLE "nav_verdicts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"scheme_code" text,
	"holding_id" uuid,
	"previous_date" date NOT NULL,
	"previous_nav" numeric(15, 8) NOT NULL,
	"date" date NOT NULL,
	"nav" numeric(15, 8) NOT NULL,
	"verdict" text NOT NULL,
	"old_face_value" numeric(15, 2),
	"new_face_value" numeric(15, 2),
	CONSTRAINT "nav_verdicts_have_one_owner" CHECK (("nav_verdicts"."scheme_code" is null) <> ("nav_verdicts"."holding_id" is null))
);
--> statement-breakpoint
ALTER TABLE "nav_verdicts" ADD CONSTRAINT "nav_verdicts_scheme_code_schemes_code_fk" FOREIGN KEY ("scheme_code") REFERENCES "public"."schemes"("code") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "nav_verdicts" ADD CONSTRAINT "nav_verdicts_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "nav_verdicts_scheme_code_date_index" ON "nav_verdicts" USING btree ("scheme_code","date");
--> statement-breakpoint
CREATE UNIQUE INDEX "nav_verdicts_holding_id_date_index" ON "nav_verdicts" USING btree ("holding_id","date");
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE OR DELETE ON nav_verdicts FOR EACH ROW EXECUTE FUNCTION audit_row();
