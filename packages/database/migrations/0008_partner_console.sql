CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slot_id" uuid NOT NULL,
	"text" text NOT NULL,
	"recipients" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales_entries" (
	"order_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"amount_idr" bigint NOT NULL,
	CONSTRAINT "sales_entries_order_id_amount_idr_pk" PRIMARY KEY("order_id","amount_idr")
);
--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_entries" ADD CONSTRAINT "sales_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "announcements_by_slot" ON "announcements" USING btree ("slot_id","id");--> statement-breakpoint
CREATE INDEX "sales_by_partner" ON "sales_entries" USING btree ("partner_id","at","amount_idr");--> statement-breakpoint
CREATE INDEX "slots_by_end" ON "slots" USING btree ("offering_id","end_date");--> statement-breakpoint
CREATE INDEX "orders_to_answer" ON "orders" USING btree ("partner_id","answer_by","id") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "orders_to_finish" ON "orders" USING btree ("partner_id","end_date","slot_id") WHERE status in ('confirmed', 'in_progress');--> statement-breakpoint
CREATE INDEX "travellers_by_name" ON "travellers" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
INSERT INTO sales_entries (order_id, partner_id, at, amount_idr)
SELECT order_id, partner_id, settled_at, received_idr FROM payments JOIN orders ON orders.id = order_id WHERE applied
UNION ALL
SELECT order_id, partner_id, refunds.created_at, -amount_idr FROM refunds JOIN orders ON orders.id = order_id WHERE reason = 'order_ended';
