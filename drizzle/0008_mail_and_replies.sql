-- An action's email status is read from the outbox, so that recording a mail's outcome never waits for a card.
DROP TRIGGER actions_follow_mail ON outbox;
--> statement-breakpoint
DROP FUNCTION follow_approval_mail;
--> statement-breakpoint
DROP INDEX "actions_with_failed_email";
--> statement-breakpoint
DROP INDEX "actions_totals";
--> statement-breakpoint
ALTER TABLE "recommendations" DROP COLUMN "email_status";
--> statement-breakpoint
CREATE INDEX "actions_totals" ON "recommendations" USING btree ("action_status","client_id","owner_id","email_id","decided_at","amount_inr") WHERE "recommendations"."action_status" is not null;
--> statement-breakpoint

ALTER TABLE "outbox" ADD COLUMN "kind" text, ADD COLUMN "user_id" uuid, ADD COLUMN "about_id" uuid, ADD COLUMN "last_error" text;
--> statement-breakpoint
CREATE INDEX "outbox_about_id_created_at_index" ON "outbox" USING btree ("about_id","created_at");
--> statement-breakpoint
UPDATE outbox SET kind = 'approval', user_id = r.client_id, about_id = r.id FROM recommendations r WHERE r.email_id = outbox.id;
--> statement-breakpoint
UPDATE outbox SET kind = 'invitation', user_id = u.id, about_id = u.id FROM users u
WHERE subject = 'Your account is ready' AND recipient = u.email AND status <> 'sent';
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "invited_at" timestamp (3) with time zone;
--> statement-breakpoint
UPDATE users SET invited_at = created_at WHERE password_hash IS NULL;
--> statement-breakpoint

ALTER TABLE "sessions" RENAME COLUMN "note" TO "advisor_note";
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "client_note" text;
--> statement-breakpoint
-- The email that a request sent to scheduling has the client's own words, also where staff have since replaced them.
UPDATE sessions SET client_note = asked.note, advisor_note = nullif(advisor_note, asked.note)
FROM (
  SELECT right(body, 36) AS session_id, substring(body FROM E'\nNote: (.*)\n\nConfirm or reschedule it at \\S+$') AS note
  FROM outbox WHERE subject LIKE 'Meeting request from %'
) asked
WHERE asked.session_id = sessions.id::text AND asked.note IS NOT NULL;
--> statement-breakpoint
UPDATE sessions SET client_note = advisor_note, advisor_note = NULL
WHERE status = 'requested' AND id::text NOT IN (SELECT right(body, 36) FROM outbox WHERE subject LIKE 'Meeting request from %');
--> statement-breakpoint

ALTER TABLE "service_requests" ADD COLUMN "replies" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "has_set_password" boolean DEFAULT false NOT NULL;
