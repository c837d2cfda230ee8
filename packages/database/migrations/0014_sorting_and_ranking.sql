ALTER TABLE "listings" ADD COLUMN "main_words" "tsvector" DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "orders_by_placing" ON "orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_start" ON "orders" USING btree ("status","start_date","id");--> statement-breakpoint
CREATE INDEX "orders_by_total" ON "orders" USING btree ("status","total_idr","id");--> statement-breakpoint
CREATE INDEX "orders_by_balance" ON "orders" USING btree ("status","balance_idr","id");--> statement-breakpoint
UPDATE listings SET main_words = ts_filter(words, '{a,b,c}') FROM offering_words WHERE offering_words.offering_id = listings.offering_id;
