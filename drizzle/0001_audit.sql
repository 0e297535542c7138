CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The audit log cannot be changed';
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_log_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
--> statement-breakpoint

-- The server names the signed-in user at the start of each write.
CREATE FUNCTION audit_actor() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('pfd.actor', true), '')::uuid
$$;
--> statement-breakpoint

-- A row without the columns that the database keeps for caches and search.
CREATE FUNCTION audited(stored jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT stored - '{revision, updated_at, search_text, email_id, email_status, version}'::text[]
$$;
--> statement-breakpoint

-- When a holding's rows are deleted along with it, only the log still knows whose it was.
CREATE FUNCTION client_of_holding(holding uuid) RETURNS uuid LANGUAGE plpgsql STRICT AS $$
BEGIN
  RETURN coalesce(
    (SELECT client_id FROM holdings WHERE id = holding),
    (SELECT client_id FROM audit_log
      WHERE record = 'holdings' AND operation = 'delete' AND before ->> 'id' = holding::text LIMIT 1));
END $$;
--> statement-breakpoint

CREATE FUNCTION audit_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was jsonb := audited(to_jsonb(OLD));
  became jsonb := audited(to_jsonb(NEW));
  subject jsonb := coalesce(became, was);
BEGIN
  IF was IS DISTINCT FROM became THEN
    INSERT INTO audit_log (actor_id, client_id, record, operation, before, after)
    VALUES (
      audit_actor(), coalesce((subject ->> 'client_id')::uuid, client_of_holding((subject ->> 'holding_id')::uuid)),
      TG_TABLE_NAME, lower(TG_OP), was, became);
  END IF;
  RETURN OLD;
END $$;
--> statement-breakpoint

-- The same entries in one statement, for rows that come and go by the thousand.
CREATE FUNCTION audit_holding_rows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  actor uuid := audit_actor();
BEGIN
  WITH owners AS MATERIALIZED (
    SELECT holding_id, client_of_holding(holding_id) AS client_id FROM changed GROUP BY holding_id)
  INSERT INTO audit_log (actor_id, client_id, record, operation, before, after)
  SELECT actor, client_id, TG_TABLE_NAME, lower(TG_OP),
    CASE TG_OP WHEN 'DELETE' THEN to_jsonb(changed) END, CASE TG_OP WHEN 'INSERT' THEN to_jsonb(changed) END
  FROM changed JOIN owners USING (holding_id);
  RETURN NULL;
END $$;
--> statement-breakpoint

-- A daily file adds thousands of published NAVs, so new ones are summed up. Each correction has its own entry.
CREATE FUNCTION audit_new_navs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_log (actor_id, record, operation, after)
  SELECT audit_actor(), TG_TABLE_NAME, 'insert', jsonb_build_object(
    'navs', count(*), 'first_date', min(date), 'last_date', max(date),
    'first_scheme_code', min(scheme_code), 'last_scheme_code', max(scheme_code))
  FROM changed HAVING count(*) > 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_added AFTER INSERT ON scheme_navs REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION audit_new_navs();
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER UPDATE OR DELETE ON scheme_navs FOR EACH ROW EXECUTE FUNCTION audit_row();
--> statement-breakpoint

CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE ON holdings FOR EACH ROW EXECUTE FUNCTION audit_row();
--> statement-breakpoint
-- Before the delete, so that the entry is there when the holding's own rows follow it.
CREATE TRIGGER audit_removed BEFORE DELETE ON holdings FOR EACH ROW EXECUTE FUNCTION audit_row();
--> statement-breakpoint

DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY '{sips, statement_imports, fx_rates, recommendations}'::text[] LOOP
    EXECUTE format('CREATE TRIGGER audit_changed AFTER INSERT OR UPDATE OR DELETE ON %I
      FOR EACH ROW EXECUTE FUNCTION audit_row()', name);
  END LOOP;
  FOREACH name IN ARRAY '{fund_transactions, holding_navs}'::text[] LOOP
    EXECUTE format('CREATE TRIGGER audit_changed AFTER UPDATE ON %I FOR EACH ROW EXECUTE FUNCTION audit_row()', name);
    EXECUTE format('CREATE TRIGGER audit_added AFTER INSERT ON %I REFERENCING NEW TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION audit_holding_rows()', name);
    EXECUTE format('CREATE TRIGGER audit_removed AFTER DELETE ON %I REFERENCING OLD TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION audit_holding_rows()', name);
  END LOOP;
END $$;
