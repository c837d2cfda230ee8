CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON wallet_transactions FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- A note is free text that can name someone, so deleting an account may blank it. Nothing else may change.
CREATE TRIGGER append_only BEFORE UPDATE OF order_id, seq, status, "at", "by", by_user_id OR DELETE ON timeline_entries
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER notes_only_blanked BEFORE UPDATE OF note ON timeline_entries
FOR EACH ROW WHEN (NEW.note <> '') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Socket.IO's adapter passes events that are too large for NOTIFY through this table.
CREATE TABLE socket_io_attachments (id bigserial UNIQUE, created_at timestamptz DEFAULT now(), payload bytea);
