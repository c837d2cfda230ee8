CREATE TABLE "slot_days" (
	"slot_id" uuid NOT NULL,
	"day" date NOT NULL,
	"own_quota" integer,
	"quota" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	"extra_idr" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "slot_days_slot_id_day_pk" PRIMARY KEY("slot_id","day"),
	CONSTRAINT "day_within_quota" CHECK (booked between 0 and quota)
);
--> statement-breakpoint
CREATE TABLE "payment_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_idr" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
DROP INDEX "stray_refunds";--> statement-breakpoint
ALTER TABLE "cancel_requests" ADD COLUMN "traveller_ids" uuid[];--> statement-breakpoint
ALTER TABLE "cancel_requests" ADD COLUMN "fee_idr" bigint;--> statement-breakpoint
ALTER TABLE "cancel_requests" ADD COLUMN "letter_key" uuid;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "later_docs" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "docs_due_days" integer DEFAULT 30 NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "room_upgrades" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "daily" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "deposit_idr" bigint;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "balance_due_days" integer DEFAULT 30 NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "cancel_fees" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "operator_settings" ADD COLUMN "commission_bp" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "promised_terms_id" uuid;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "room" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "daily" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "later_docs" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "docs_due_date" date;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "deposit_idr" bigint;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "balance_due_date" date;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "cancel_fees" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "commission_bp" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "fees_idr" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "credits_idr" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "balance_idr" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "meeting" jsonb;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "chase_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "free_cancel_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "partners" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "partners" ADD COLUMN "commission_bp" integer;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "link_id" uuid;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "extra_idr" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "days_version" integer;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "revision" jsonb;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "terms_id" uuid;--> statement-breakpoint
ALTER TABLE "slot_days" ADD CONSTRAINT "slot_days_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_links" ADD CONSTRAINT "payment_links_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payment_links_by_order" ON "payment_links" USING btree ("order_id");--> statement-breakpoint
ALTER TABLE "cancel_requests" ADD CONSTRAINT "cancel_requests_letter_key_files_key_fk" FOREIGN KEY ("letter_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_promised_terms_id_offering_terms_id_fk" FOREIGN KEY ("promised_terms_id") REFERENCES "public"."offering_terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_link_id_payment_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."payment_links"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_terms_id_offering_terms_id_fk" FOREIGN KEY ("terms_id") REFERENCES "public"."offering_terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cancel_requests_by_letter" ON "cancel_requests" USING btree ("letter_key") WHERE letter_key is not null;--> statement-breakpoint
CREATE INDEX "orders_to_chase" ON "orders" USING btree ("chase_at") WHERE chase_at is not null;--> statement-breakpoint
CREATE INDEX "orders_owing" ON "orders" USING btree ("balance_due_date","id") WHERE balance_idr > 0 and paid_at is not null;--> statement-breakpoint
CREATE INDEX "orders_owing_by_partner" ON "orders" USING btree ("partner_id","balance_due_date","id") WHERE balance_idr > 0 and paid_at is not null;--> statement-breakpoint
CREATE INDEX "stray_refunds" ON "refunds" USING btree ("id") WHERE reason in ('late', 'duplicate', 'wrong_amount');--> statement-breakpoint
UPDATE orders SET balance_idr = total_idr WHERE status = 'awaiting_payment';--> statement-breakpoint
UPDATE orders SET fees_idr = kept.amount_idr
FROM (SELECT order_id, sum(amount_idr) AS amount_idr FROM ledger WHERE kind = 'share' GROUP BY 1) AS kept
WHERE kept.order_id = orders.id AND status IN ('cancelled', 'refunded');
