CREATE TABLE "firm" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text,
	"registration_number" text,
	"logo" jsonb,
	CONSTRAINT "firm_is_one_row" CHECK ("firm"."id")
);
--> statement-breakpoint
CREATE TABLE "published_reviews" (
	"report_id" uuid PRIMARY KEY NOT NULL,
	"holder_id" uuid,
	"opens_on" date NOT NULL,
	"closes_on" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "published_reviews" ADD CONSTRAINT "published_reviews_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_reviews" ADD CONSTRAINT "published_reviews_holder_id_holders_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."holders"("id") ON DELETE cascade ON UPDATE no action;
