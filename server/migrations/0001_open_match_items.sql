-- An item can be on either side of a match, so no unique index on "matches" can keep it in one open
-- match. This trigger copies both sides into a table whose primary key does.
CREATE FUNCTION sync_open_match_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'open' THEN
    DELETE FROM open_match_items WHERE item_id IN (OLD.item_a_id, OLD.item_b_id);
  END IF;
  IF NEW.status = 'open' THEN
    INSERT INTO open_match_items (item_id, match_id)
    VALUES (NEW.item_a_id, NEW.id), (NEW.item_b_id, NEW.id);
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER matches_sync_open_items
AFTER INSERT OR DELETE OR UPDATE OF status, item_a_id, item_b_id ON matches
FOR EACH ROW EXECUTE FUNCTION sync_open_match_items();
