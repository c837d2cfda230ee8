CREATE TABLE "document_flags" (
	"order_id" uuid NOT NULL,
	"traveller_id" uuid NOT NULL,
	"type" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_flags_order_id_traveller_id_type_pk" PRIMARY KEY("order_id","traveller_id","type")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "about_id" uuid;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "details" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "takedown_reason" text;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "accepted_price_idr" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "departs_on" date;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wallet_disabled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "document_flags" ADD CONSTRAINT "document_flags_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_person" ON "audit_entries" USING btree ("about_id","id");--> statement-breakpoint
CREATE INDEX "offerings_taken_down" ON "offerings" USING btree ("id") WHERE takedown_reason is not null;--> statement-breakpoint
CREATE INDEX "documents_by_departure" ON "documents" USING btree (coalesce(departs_on, 'infinity'),"id") WHERE state = 'uploaded';--> statement-breakpoint
CREATE INDEX "documents_by_wait" ON "documents" USING btree ("created_at") WHERE state = 'uploaded';--> statement-breakpoint
CREATE INDEX "refunds_by_hand" ON "refunds" USING btree ("state","id") WHERE state in ('needs_account', 'to_transfer');--> statement-breakpoint
CREATE INDEX "stray_refunds" ON "refunds" USING btree ("id") WHERE reason <> 'order_ended';--> statement-breakpoint
CREATE INDEX "open_cancel_requests" ON "cancel_requests" USING btree ("id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","id") WHERE status not in ('awaiting_payment', 'paid');--> statement-breakpoint
CREATE INDEX "orders_by_end" ON "orders" USING btree ("end_date","id") WHERE status in ('confirmed', 'in_progress');--> statement-breakpoint
CREATE INDEX "users_by_text" ON "users" USING gin (("name" || ' ' || coalesce("email", '') || ' ' || coalesce("phone", '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "suspended_users" ON "users" USING btree ("id") WHERE status = 'suspended';--> statement-breakpoint
CREATE INDEX "enabled_wallets" ON "users" USING btree ("id") WHERE wallet_enabled;--> statement-breakpoint
CREATE INDEX "disabled_wallets" ON "users" USING btree ("id") WHERE wallet_disabled_at is not null;--> statement-breakpoint
CREATE INDEX "low_reviews" ON "reviews" USING btree ("id") WHERE stars <= 2;--> statement-breakpoint
CREATE INDEX "hidden_reviews" ON "reviews" USING btree ("id") WHERE hidden;--> statement-breakpoint
ALTER TABLE "offerings" ADD CONSTRAINT "taken_down_stays_down" CHECK (takedown_reason is null or status = 'archived');