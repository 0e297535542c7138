CREATE TABLE "report_parts" (
	"report_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"stored_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "report_parts_report_id_position_pk" PRIMARY KEY("report_id","position")
);
--> statement-breakpoint
-- A PDF is compressed already.
ALTER TABLE "report_parts" ALTER COLUMN "content" SET STORAGE EXTERNAL;
--> statement-breakpoint
INSERT INTO "report_parts" ("report_id", "position", "content")
SELECT report_id, part, substring(content FROM part * 131072 + 1 FOR 131072)
FROM "report_files", generate_series(0, (octet_length(content) - 1) / 131072) AS part;
--> statement-breakpoint
DROP TABLE "report_files";
