CREATE INDEX "audit_log_actor_id_id_index" ON "audit_log" USING btree ("actor_id","id");
--> statement-breakpoint
CREATE INDEX "audit_log_at_id_index" ON "audit_log" USING btree ("at","id");
--> statement-breakpoint

-- Columns are named one by one, so that neither the password's hash nor a secret added later can reach the log.
CREATE FUNCTION audited_user(person users) RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT jsonb_build_object(
    'id', person.id, 'role', person.role, 'name', person.name, 'email', person.email, 'phone', person.phone,
    'team_email', person.team_email, 'disabled', person.disabled)
$$;
--> statement-breakpoint
CREATE FUNCTION audit_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was jsonb := CASE TG_OP WHEN 'UPDATE' THEN audited_user(OLD) END;
  became jsonb := audited_user(NEW);
BEGIN
  IF NEW.password_hash IS DISTINCT FROM OLD.password_hash THEN
    became := became || '{"password_set": true}';
  END IF;
  IF was IS DISTINCT FROM became THEN
    INSERT INTO audit_log (actor_id, client_id, record, operation, before, after)
    VALUES (audit_actor(), CASE NEW.role WHEN 'client' THEN NEW.id END, TG_TABLE_NAME, lower(TG_OP), was, became);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE ON users FOR EACH ROW EXECUTE FUNCTION audit_user();
--> statement-breakpoint

CREATE FUNCTION audited_assignment(profile client_profiles) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'advisor_id', profile.advisor_id, 'advisor', (SELECT name FROM users WHERE id = profile.advisor_id),
    'execution_team_email', profile.execution_team_email, 'scheduling_team_email', profile.scheduling_team_email)
$$;
--> statement-breakpoint
CREATE FUNCTION audit_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was jsonb := CASE TG_OP WHEN 'UPDATE' THEN audited_assignment(OLD) END;
  became jsonb := audited_assignment(NEW);
BEGIN
  IF was IS DISTINCT FROM became THEN
    INSERT INTO audit_log (actor_id, client_id, record, operation, before, after)
    VALUES (audit_actor(), NEW.user_id, TG_TABLE_NAME, lower(TG_OP), was, became);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE ON client_profiles FOR EACH ROW EXECUTE FUNCTION audit_assignment();
--> statement-breakpoint

CREATE TRIGGER audit_changed AFTER INSERT OR DELETE OR UPDATE OF title, period_end ON reports
FOR EACH ROW EXECUTE FUNCTION audit_row();
