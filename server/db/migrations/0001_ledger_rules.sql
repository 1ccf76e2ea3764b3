-- A balance moves only with a row in its ledger, and the checks on users keep it from going negative.
CREATE FUNCTION apply_credit_txn() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET credit_balance = credit_balance + NEW.delta WHERE id = NEW.user_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER apply AFTER INSERT ON credit_txns FOR EACH ROW EXECUTE FUNCTION apply_credit_txn();--> statement-breakpoint

CREATE FUNCTION apply_earning_txn() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET earnings = earnings + NEW.delta WHERE id = NEW.user_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER apply AFTER INSERT ON earning_txns FOR EACH ROW EXECUTE FUNCTION apply_earning_txn();--> statement-breakpoint

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON credit_txns EXECUTE FUNCTION refuse_change();--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON earning_txns EXECUTE FUNCTION refuse_change();--> statement-breakpoint

CREATE FUNCTION count_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT OLD.withdrawn THEN
    UPDATE offer_counts SET offers = offers - 1 WHERE sector = OLD.sector AND deadline = OLD.deadline;
  END IF;
  IF NEW.deadline IS NOT NULL AND NOT NEW.withdrawn THEN
    INSERT INTO offer_counts VALUES (NEW.sector, NEW.deadline, 1)
    ON CONFLICT (sector, deadline) DO UPDATE SET offers = offer_counts.offers + 1;
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER tally AFTER INSERT OR UPDATE OR DELETE ON articles FOR EACH ROW EXECUTE FUNCTION count_offer();--> statement-breakpoint

-- A restored dump has new table ids or a new cluster, and a point-in-time recovery a new timeline.
CREATE FUNCTION database_identity() RETURNS text LANGUAGE sql AS $$
  SELECT concat_ws('/', system_identifier, timeline_id, 'withdrawals'::regclass::oid)
  FROM pg_control_system(), pg_control_checkpoint()
$$;--> statement-breakpoint
INSERT INTO payout_clearances (identity) VALUES (database_identity());
