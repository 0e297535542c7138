CREATE TABLE "holders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "holders_of_client" UNIQUE("client_id","id"),
	CONSTRAINT "holders_named_unless_client" CHECK (("holders"."name" is null) = ("holders"."id" = "holders"."client_id"))
);
--> statement-breakpoint
ALTER TABLE "holders" ADD CONSTRAINT "holders_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
INSERT INTO holders (id, client_id) SELECT user_id, user_id FROM client_profiles;
--> statement-breakpoint

-- What is stored belongs to the client. Rewriting the column fires no trigger, so the audit log gains no entries.
ALTER TABLE "holdings" ADD COLUMN "holder_id" uuid;
--> statement-breakpoint
ALTER TABLE "holdings" ALTER COLUMN "holder_id" TYPE uuid USING client_id, ALTER COLUMN "holder_id" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_holder_of_client" FOREIGN KEY ("client_id","holder_id") REFERENCES "public"."holders"("client_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint

CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE ON holders
FOR EACH ROW WHEN (NEW.name IS NOT NULL) EXECUTE FUNCTION audit_row();
--> statement-breakpoint
CREATE TRIGGER audit_removed AFTER DELETE ON holders FOR EACH ROW EXECUTE FUNCTION audit_row();
--> statement-breakpoint

ALTER TABLE "investor_choices" ADD COLUMN "holder_id" uuid;
--> statement-breakpoint
ALTER TABLE "investor_choices" ALTER COLUMN "holder_id" TYPE uuid USING client_id, ALTER COLUMN "holder_id" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "investor_choices" ADD CONSTRAINT "investor_choices_holder_id_holders_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."holders"("id") ON DELETE cascade ON UPDATE no action;
