-- A note is free text that can name someone, so deleting an account may blank it. Nothing else may change.
DROP TRIGGER append_only ON timeline_entries;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OF order_id, seq, status, "at", "by", by_user_id OR DELETE ON timeline_entries
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER notes_only_blanked BEFORE UPDATE OF note ON timeline_entries
FOR EACH ROW WHEN (NEW.note <> '') EXECUTE FUNCTION refuse_change();
