-- What was decided, and its history, never change.
CREATE FUNCTION refuse_advice_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Decided advice and its history cannot be changed';
END $$;
--> statement-breakpoint
CREATE TRIGGER history_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON recommendation_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_advice_change();
--> statement-breakpoint
CREATE TRIGGER decision_is_final
BEFORE DELETE OR UPDATE OF client_id, advisor_id, session_id, scheme_code, title, rationale, instrument, amount_inr, status, decided_at, reject_reason
ON recommendations FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_advice_change();
--> statement-breakpoint

-- Writers to the board take turns, and take this before any action's row. The server takes the same lock.
CREATE FUNCTION lock_advice() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtextextended('advice', 0))
$$;
--> statement-breakpoint

-- Adds (sign 1) or removes (sign -1) all of some clients' actions.
CREATE FUNCTION tally_actions(actions recommendations[], profiles client_profiles[], sign integer) RETURNS void
LANGUAGE sql AS $$
  WITH scoped AS (
    SELECT scope, a.client_id, a.action_status, a.owner_id, a.email_status, a.decided_at, a.amount_inr,
      a.action_status IN ('not_started', 'in_progress') AS is_open
    FROM unnest(actions) a
    JOIN unnest(profiles) p ON p.user_id = a.client_id,
    unnest(ARRAY['firm', p.advisor_id::text, p.execution_team_email]) scope
    WHERE a.action_status IS NOT NULL
  )
  INSERT INTO action_tallies AS kept (scope, facet, lane, count, amount_inr)
  SELECT scope, facet, action_status, sign * count(*), sign * coalesce(sum(amount_inr), 0)
  FROM scoped, unnest(ARRAY[
    'all',
    owner_id::text,
    CASE WHEN email_status = 'failed' THEN 'email_failed' END,
    CASE WHEN is_open THEN to_char(decided_at AT TIME ZONE INTERVAL '05:30', 'YYYY-MM-DD') END
  ]) facet
  WHERE facet IS NOT NULL
  GROUP BY scope, facet, action_status
  UNION ALL
  SELECT scope, 'clients', 'open', sign * count(DISTINCT client_id), 0 FROM scoped WHERE is_open GROUP BY scope
  ON CONFLICT (scope, facet, lane)
  DO UPDATE SET count = kept.count + excluded.count, amount_inr = kept.amount_inr + excluded.amount_inr
$$;
--> statement-breakpoint
CREATE FUNCTION retally_actions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  clients uuid[];
  earlier recommendations[] := '{}';
  untouched recommendations[];
  profiles client_profiles[];
BEGIN
  IF TG_OP = 'INSERT' THEN
    clients := ARRAY(SELECT DISTINCT client_id FROM new_rows WHERE action_status IS NOT NULL);
  ELSE
    clients := ARRAY(
      SELECT DISTINCT n.client_id FROM new_rows n JOIN old_rows o USING (id)
      WHERE (n.action_status, n.owner_id, n.email_status IS NOT DISTINCT FROM 'failed')
        IS DISTINCT FROM (o.action_status, o.owner_id, o.email_status IS NOT DISTINCT FROM 'failed'));
    earlier := ARRAY(SELECT o::recommendations FROM old_rows o);
  END IF;
  IF clients = '{}' THEN RETURN NULL; END IF;

  PERFORM lock_advice();
  profiles := ARRAY(SELECT p FROM client_profiles p WHERE user_id = ANY (clients));
  -- One other open action of a client is enough to show that the count of clients stays as it is.
  untouched := ARRAY(
    SELECT other.action FROM unnest(clients) client, LATERAL (
      SELECT r AS action FROM recommendations r
      WHERE client_id = client AND action_status IN ('not_started', 'in_progress') AND id NOT IN (SELECT id FROM new_rows)
      LIMIT 1) other);
  PERFORM tally_actions(untouched || earlier, profiles, -1);
  PERFORM tally_actions(untouched || ARRAY(SELECT n::recommendations FROM new_rows n), profiles, 1);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tally_added AFTER INSERT ON recommendations REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION retally_actions();
--> statement-breakpoint
CREATE TRIGGER tally_changed AFTER UPDATE ON recommendations REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION retally_actions();
--> statement-breakpoint

-- An owner is someone who can open the card. One who no longer can gives up every card that is not done.
CREATE FUNCTION action_assignees(client uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  SELECT u.id FROM users u JOIN client_profiles p ON p.user_id = client
  WHERE u.role IN ('admin', 'advisor', 'execution') AND NOT u.disabled AND CASE u.role
    WHEN 'advisor' THEN u.id = p.advisor_id
    WHEN 'execution' THEN u.team_email = p.execution_team_email
    ELSE true
  END
$$;
--> statement-breakpoint
CREATE FUNCTION release_lost_actions(person uuid) RETURNS void LANGUAGE sql AS $$
  WITH released AS (
    UPDATE recommendations SET owner_id = NULL, version = version + 1
    WHERE person IN (owner_id, client_id) AND action_status <> 'done' AND owner_id IS NOT NULL
      AND owner_id NOT IN (SELECT action_assignees(client_id))
    RETURNING id
  )
  INSERT INTO recommendation_events (recommendation_id, kind) SELECT id, 'assigned' FROM released
$$;
--> statement-breakpoint
CREATE FUNCTION follow_client_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  actions recommendations[];
BEGIN
  PERFORM lock_advice();
  actions := ARRAY(SELECT r FROM recommendations r WHERE client_id = NEW.user_id);
  PERFORM tally_actions(actions, ARRAY[OLD], -1);
  PERFORM tally_actions(actions, ARRAY[NEW], 1);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER actions_follow_client AFTER UPDATE ON client_profiles FOR EACH ROW
WHEN ((OLD.advisor_id, OLD.execution_team_email) IS DISTINCT FROM (NEW.advisor_id, NEW.execution_team_email))
EXECUTE FUNCTION follow_client_assignment();
--> statement-breakpoint
-- Runs once a statement has moved the tallies of all its clients, since releasing a card changes them again.
CREATE FUNCTION release_after_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM release_lost_actions(n.user_id) FROM new_rows n JOIN old_rows o USING (user_id)
  WHERE (o.advisor_id, o.execution_team_email) IS DISTINCT FROM (n.advisor_id, n.execution_team_email);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER owners_follow_client AFTER UPDATE ON client_profiles REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION release_after_assignment();
--> statement-breakpoint
CREATE FUNCTION follow_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_advice();
  PERFORM release_lost_actions(NEW.id);
  IF NEW.name <> OLD.name THEN
    UPDATE recommendations SET search_text = NULL WHERE client_id = NEW.id AND status = 'approved';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER actions_follow_account AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.name, OLD.role, OLD.team_email, OLD.disabled) IS DISTINCT FROM (NEW.name, NEW.role, NEW.team_email, NEW.disabled))
EXECUTE FUNCTION follow_account();
--> statement-breakpoint

CREATE FUNCTION fill_action_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := concat_ws(E'\n ', '', (SELECT name FROM users WHERE id = NEW.client_id), NEW.title, NEW.instrument);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER action_is_searchable BEFORE INSERT OR UPDATE ON recommendations FOR EACH ROW
WHEN (NEW.status = 'approved' AND NEW.search_text IS NULL) EXECUTE FUNCTION fill_action_search();
--> statement-breakpoint

CREATE FUNCTION follow_approval_mail() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM recommendations WHERE email_id = NEW.id) THEN
    PERFORM lock_advice();
    UPDATE recommendations SET email_status = NEW.status WHERE email_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER actions_follow_mail AFTER UPDATE ON outbox FOR EACH ROW
WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION follow_approval_mail();
