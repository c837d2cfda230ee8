-- The server fills the new tables and columns as it starts, for each offering that has no card.
ALTER TABLE "listings" DROP COLUMN "words";
--> statement-breakpoint
CREATE TABLE "offering_cards" (
	"offering_id" uuid PRIMARY KEY NOT NULL,
	"members" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offering_words" (
	"offering_id" uuid PRIMARY KEY NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
DROP INDEX "articles_by_date";
--> statement-breakpoint
DROP INDEX "articles_by_kind";
--> statement-breakpoint
DROP INDEX "listings_by_price";
--> statement-breakpoint
DROP INDEX "all_listings_by_price";
--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "language" text DEFAULT 'id' NOT NULL;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "accessible" boolean;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "deposit_idr" bigint;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "balance_due_days" integer DEFAULT 30 NOT NULL;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "fresh_until" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "next_slot_id" uuid;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "next_date" date;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "next_price_idr" bigint;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "cheapest_slot_id" uuid;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "cheapest_price_idr" bigint;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "slot_count" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "lowest_price_idr" bigint;
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "highest_price_idr" bigint;
--> statement-breakpoint
ALTER TABLE "offering_cards" ADD CONSTRAINT "offering_cards_offering_id_offerings_id_fk" FOREIGN KEY ("offering_id") REFERENCES "public"."offerings"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "offering_words" ADD CONSTRAINT "offering_words_offering_id_offerings_id_fk" FOREIGN KEY ("offering_id") REFERENCES "public"."offerings"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "offerings_by_word" ON "offering_words" USING gin ("words") WITH (fastupdate=off);
--> statement-breakpoint
CREATE INDEX "listings_by_date" ON "listings" USING btree ("category","next_date","offering_id");
--> statement-breakpoint
CREATE INDEX "all_listings_by_date" ON "listings" USING btree ("next_date","offering_id");
--> statement-breakpoint
CREATE INDEX "all_listings_by_next_price" ON "listings" USING btree ("next_price_idr","offering_id");
--> statement-breakpoint
CREATE INDEX "listings_by_freshness" ON "listings" USING btree ("fresh_until");
--> statement-breakpoint
CREATE INDEX "articles_by_date" ON "articles" USING btree ("language","published_at","id");
--> statement-breakpoint
CREATE INDEX "articles_by_kind" ON "articles" USING btree ("kind","language","published_at","id");
--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("category","cheapest_price_idr","offering_id","partner_id","fresh_until","cities");
--> statement-breakpoint
CREATE INDEX "all_listings_by_price" ON "listings" USING btree ("cheapest_price_idr","offering_id","partner_id","fresh_until");
--> statement-breakpoint
-- Left as they are, values over 2 kB would be compressed, and unpacked again for every word of every search.
ALTER TABLE offering_words SET (toast_tuple_target = 8160);
--> statement-breakpoint
CREATE FUNCTION outdate_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A listing that is already stale is written too: that waits for whoever is summing it up without this change.
  IF TG_TABLE_NAME = 'slots' THEN
    UPDATE listings SET fresh_until = 'epoch' WHERE offering_id = NEW.offering_id;
  ELSE
    UPDATE listings SET fresh_until = 'epoch' WHERE offering_id = (SELECT offering_id FROM slots WHERE id = NEW.slot_id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER fullness_changed AFTER UPDATE OF booked ON slots
FOR EACH ROW WHEN ((OLD.booked = OLD.quota) <> (NEW.booked = NEW.quota)) EXECUTE FUNCTION outdate_listing();
--> statement-breakpoint
CREATE TRIGGER fullness_changed AFTER UPDATE OF booked ON slot_days
FOR EACH ROW WHEN ((OLD.booked = OLD.quota) <> (NEW.booked = NEW.quota)) EXECUTE FUNCTION outdate_listing();
--> statement-breakpoint
CREATE TABLE "listing_counts" (
	"partner_id" uuid NOT NULL,
	"category" text NOT NULL,
	"cities" text[] NOT NULL,
	"listed" integer NOT NULL
);
--> statement-breakpoint
CREATE FUNCTION count_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_counts (partner_id, category, cities, listed)
  SELECT partner_id, category, cities, sum(listed) FROM (
    SELECT OLD.partner_id, OLD.category, OLD.cities, -1 WHERE OLD.slot_count > 0
    UNION ALL SELECT NEW.partner_id, NEW.category, NEW.cities, 1 WHERE NEW.slot_count > 0
  ) AS changes (partner_id, category, cities, listed)
  GROUP BY partner_id, category, cities HAVING sum(listed) <> 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER counted AFTER INSERT OR DELETE OR UPDATE OF partner_id, category, cities, slot_count ON listings
FOR EACH ROW EXECUTE FUNCTION count_listing();
--> statement-breakpoint
-- An older article is English if it has more of English's commonest words than of Indonesian's.
UPDATE articles SET language = 'en'
WHERE cardinality(regexp_split_to_array(lower(title || ' ' || body), '\m(the|and|of|to|is|for|with|you|your)\M'))
  > cardinality(regexp_split_to_array(lower(title || ' ' || body), '\m(yang|dan|di|ke|dari|untuk|dengan|anda|ini)\M'));
