-- The board is totalled from an index, so writers share no counters and need no lock in common.
DROP TRIGGER tally_added ON recommendations;
--> statement-breakpoint
DROP TRIGGER tally_changed ON recommendations;
--> statement-breakpoint
DROP TRIGGER actions_follow_client ON client_profiles;
--> statement-breakpoint
DROP FUNCTION retally_actions, follow_client_assignment, tally_actions;
--> statement-breakpoint
DROP TABLE "action_tallies";
--> statement-breakpoint
CREATE INDEX "actions_totals" ON "recommendations" USING btree ("action_status","client_id","owner_id","email_status","decided_at","amount_inr") WHERE "recommendations"."action_status" is not null;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION follow_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM release_lost_actions(NEW.id);
  IF NEW.name <> OLD.name THEN
    UPDATE recommendations SET search_text = NULL WHERE client_id = NEW.id AND status = 'approved';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION follow_approval_mail() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE recommendations SET email_status = NEW.status WHERE email_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
DROP FUNCTION lock_advice;
