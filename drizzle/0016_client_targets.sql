CREATE TABLE "target_allocations" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"shares" jsonb NOT NULL,
	"agreed_on" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "target_allocations" ADD CONSTRAINT "target_allocations_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE OR DELETE ON target_allocations FOR EACH ROW EXECUTE FUNCTION audit_row();
--> statement-breakpoint

CREATE TABLE "client_benchmarks" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"scheme_code" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "client_benchmarks" ADD CONSTRAINT "client_benchmarks_client_id_client_profiles_user_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."client_profiles"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "client_benchmarks" ADD CONSTRAINT "client_benchmarks_scheme_code_schemes_code_fk" FOREIGN KEY ("scheme_code") REFERENCES "public"."schemes"("code") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE OR DELETE ON client_benchmarks FOR EACH ROW EXECUTE FUNCTION audit_row();
