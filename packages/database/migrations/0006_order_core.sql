CREATE PROCEDURE pg_temp.progress(step integer, what text) LANGUAGE plpgsql AS $$
BEGIN
  RAISE INFO 'Step % of 7: %', step, what;
END $$;
--> statement-breakpoint
SET LOCAL work_mem = '64MB';
--> statement-breakpoint
CALL pg_temp.progress(1, 'what each order bought');
--> statement-breakpoint
CREATE TABLE "offering_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"city" text NOT NULL,
	"facts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"inclusions" text[] DEFAULT '{}' NOT NULL,
	"exclusions" text[] DEFAULT '{}' NOT NULL,
	"policy_note" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"distance_metres" integer
);
-- An order kept only its own policy note. For the rest, its offering as it now stands is all that is known.
CREATE TEMPORARY TABLE promised ON COMMIT DROP AS
SELECT noted.offering_id, city, facts, inclusions, exclusions, noted.policy_note, lat, lng, distance_metres,
  left(encode(sha256(convert_to(row(city, facts, inclusions, exclusions, noted.policy_note, lat, lng, distance_metres)::text, 'UTF8')), 'hex'), 32)::uuid AS id
FROM (SELECT offering_id, policy_note FROM orders UNION SELECT id, policy_note FROM offerings) AS noted
JOIN offerings ON offerings.id = noted.offering_id;
ANALYZE promised;
INSERT INTO offering_terms SELECT id, city, facts, inclusions, exclusions, policy_note, lat, lng, distance_metres FROM promised ON CONFLICT DO NOTHING;
CREATE TRIGGER append_only BEFORE UPDATE ON offering_terms FOR EACH ROW EXECUTE FUNCTION refuse_change();

ALTER TABLE "offerings" ADD COLUMN "terms_id" uuid;
UPDATE offerings SET terms_id = promised.id FROM promised WHERE offering_id = offerings.id AND promised.policy_note = offerings.policy_note;
ALTER TABLE "offerings" ADD CONSTRAINT "offerings_terms_id_offering_terms_id_fk" FOREIGN KEY ("terms_id") REFERENCES "offering_terms"("id");

DROP INDEX "unpaid_by_booker";
ALTER TABLE "orders" ADD COLUMN "terms_id" uuid, ADD COLUMN "paid_at" timestamp (3) with time zone;
UPDATE orders SET terms_id = promised.id, paid_at = (SELECT min(at) FROM timeline_entries WHERE order_id = orders.id AND status = 'paid')
FROM promised WHERE promised.offering_id = orders.offering_id AND promised.policy_note = orders.policy_note;
ALTER TABLE "orders" ALTER COLUMN "terms_id" SET NOT NULL, DROP COLUMN "policy_note",
  ADD CONSTRAINT "orders_terms_id_offering_terms_id_fk" FOREIGN KEY ("terms_id") REFERENCES "offering_terms"("id");
CREATE INDEX "unpaid_by_booker" ON "orders" USING btree ("booker_id","created_at") WHERE paid_at is null;
--> statement-breakpoint
CALL pg_temp.progress(2, 'who travels on each order');
--> statement-breakpoint
ALTER TABLE "order_travellers" DROP CONSTRAINT "order_travellers_order_id_position_pk",
  ADD COLUMN "id" uuid, ADD COLUMN "state" text DEFAULT 'going' NOT NULL,
  ADD COLUMN "name" text, ADD COLUMN "gender" text, ADD COLUMN "birth_date" date;
UPDATE order_travellers SET id = gen_random_uuid(), name = travellers.name, gender = travellers.gender, birth_date = travellers.birth_date
FROM travellers WHERE travellers.id = traveller_id;
ALTER TABLE "order_travellers" ADD PRIMARY KEY ("id"), ALTER COLUMN "name" SET NOT NULL;
CREATE UNIQUE INDEX "order_travellers_in_order" ON "order_travellers" USING btree ("order_id","position");
--> statement-breakpoint
CALL pg_temp.progress(3, 'timelines become order events');
--> statement-breakpoint
DROP TRIGGER append_only ON timeline_entries;
ALTER TABLE "timeline_entries" RENAME TO "order_events";
ALTER SEQUENCE "timeline_entries_seq_seq" RENAME TO "order_events_seq_seq";
ALTER TABLE "order_events" RENAME CONSTRAINT "timeline_entries_order_id_seq_pk" TO "order_events_order_id_seq_pk";
ALTER TABLE "order_events" RENAME CONSTRAINT "timeline_entries_order_id_orders_id_fk" TO "order_events_order_id_orders_id_fk";
-- A generated column fills the table in one pass, and leaves no dead rows behind as an update would.
ALTER TABLE "order_events" ALTER COLUMN "status" DROP NOT NULL, ADD COLUMN "reason" text, ADD COLUMN "data" jsonb,
  ADD COLUMN "kind" text NOT NULL GENERATED ALWAYS AS (CASE status
    WHEN 'awaiting_payment' THEN 'place' WHEN 'paid' THEN 'pay' WHEN 'confirmed' THEN 'accept' WHEN 'in_progress' THEN 'start'
    WHEN 'completed' THEN 'complete' WHEN 'cancelled' THEN 'cancel' WHEN 'rejected' THEN 'reject' WHEN 'refunded' THEN 'refund' END) STORED;
ALTER TABLE "order_events" ALTER COLUMN "kind" DROP EXPRESSION;
-- Before its deadline, the server ended an order only when its partner was suspended.
UPDATE order_events SET reason = CASE
  WHEN "by" = 'admin' THEN 'account_suspended'
  WHEN kind = 'cancel' AND at >= expires_at THEN 'hold_expired'
  WHEN kind = 'reject' AND at >= answer_by THEN 'no_answer'
  ELSE 'partner_suspended' END
FROM orders WHERE orders.id = order_id AND kind IN ('cancel', 'reject') AND "by" IN ('system', 'admin') AND by_user_id IS NULL;
-- The app took no order that needs documents until the booker agreed, but it did not say so.
INSERT INTO order_events (order_id, seq, kind, at, "by", by_user_id, note, data) OVERRIDING SYSTEM VALUE
SELECT order_id, seq - 1, 'share_details', at, "by", by_user_id, '', '{"implied": true}'
FROM order_events JOIN orders ON orders.id = order_id WHERE kind = 'place' AND required_docs <> '{}';
CREATE INDEX "orders_with_changed_travellers" ON "order_events" USING btree ("order_id") WHERE kind = 'change_traveller';
CREATE TRIGGER append_only BEFORE UPDATE OF order_id, seq, kind, status, "at", "by", by_user_id, reason, data OR DELETE ON order_events
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CALL pg_temp.progress(4, 'wallets enter the ledger');
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "settled_outside" boolean NOT NULL GENERATED ALWAYS AS (applied AND order_id IS NOT NULL) STORED;
ALTER TABLE "payments" ALTER COLUMN "settled_outside" DROP EXPRESSION;
ALTER TABLE "payments" ALTER COLUMN "settled_outside" SET DEFAULT false;
CREATE TABLE "ledger" (
	"id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_seq_seq"),
	"kind" text NOT NULL,
	"cause_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"from_account" text NOT NULL,
	"to_account" text NOT NULL,
	"amount_idr" bigint NOT NULL,
	"order_id" uuid,
	"partner_id" uuid,
	"settled_outside" boolean DEFAULT false NOT NULL,
	"user_id" uuid,
	"balance_after" bigint,
	"label" text DEFAULT '' NOT NULL,
	"gateway_ref" text
);
-- Each keeps its id and its place, so a wallet's history reads as before. An order had one applied payment and one refund of it.
INSERT INTO ledger (id, seq, kind, cause_id, at, from_account, to_account, amount_idr, order_id, partner_id, settled_outside, user_id, balance_after, label, gateway_ref)
OVERRIDING SYSTEM VALUE
SELECT entry.id, seq, type,
  coalesce(CASE type WHEN 'topup' THEN gateway_ref::uuid WHEN 'payment' THEN payments.id ELSE refunds.id END, entry.id),
  entry.created_at,
  CASE type WHEN 'topup' THEN 'gateway' WHEN 'payment' THEN 'wallet' ELSE 'order' END,
  CASE WHEN type <> 'payment' THEN 'wallet' WHEN entry.order_id IS NULL THEN 'bank' ELSE 'order' END,
  entry.amount_idr, entry.order_id, partner_id, entry.order_id IS NOT NULL, entry.user_id, balance_after, label, gateway_ref
FROM wallet_transactions AS entry
LEFT JOIN orders ON orders.id = entry.order_id
LEFT JOIN payments ON payments.order_id = entry.order_id AND applied
LEFT JOIN refunds ON payment_id = payments.id;
SELECT setval('ledger_seq_seq', max(seq)) FROM ledger;
--> statement-breakpoint
CALL pg_temp.progress(5, 'payments and refunds enter the ledger');
--> statement-breakpoint
INSERT INTO ledger (id, kind, cause_id, at, from_account, to_account, amount_idr, order_id, partner_id, settled_outside, label, gateway_ref)
SELECT gen_random_uuid(), kind, cause_id, at, from_account, to_account, amount_idr, order_id, partner_id, order_id IS NOT NULL, label, gateway_ref
FROM (
  SELECT 'payment', id, settled_at, 'gateway', CASE WHEN applied THEN 'order' ELSE 'refunds' END, received_idr, CASE WHEN applied THEN order_id END, '', id::text
  FROM payments WHERE method = 'gateway' AND received_idr > 0 AND NOT (applied AND order_id IS NULL)
  UNION ALL
  SELECT 'refund', id, created_at, 'order', 'refunds', amount_idr, order_id, '', NULL
  FROM refunds WHERE method = 'gateway' AND reason = 'order_ended'
  UNION ALL
  SELECT 'refund_sent', id, sent_at, 'refunds', CASE WHEN transfer_ref IS NULL THEN 'gateway' ELSE 'bank' END, amount_idr, NULL,
    coalesce(transfer_ref, ''), CASE WHEN transfer_ref IS NULL THEN payment_id::text END
  FROM refunds WHERE method = 'gateway' AND state = 'sent'
  UNION ALL
  SELECT 'share', payments.id, at, 'order', 'partner', received_idr - coalesce(refunds.amount_idr, 0), payments.order_id, '', NULL
  FROM payments JOIN order_events USING (order_id) LEFT JOIN refunds ON payment_id = payments.id
  WHERE applied AND status IN ('completed', 'cancelled') AND received_idr > coalesce(refunds.amount_idr, 0)
) AS moved(kind, cause_id, at, from_account, to_account, amount_idr, order_id, label, gateway_ref)
LEFT JOIN orders ON orders.id = order_id ORDER BY at, kind;
DROP TABLE "wallet_transactions", "sales_entries";
DROP INDEX "one_applied_payment";
ALTER TABLE "refunds" DROP CONSTRAINT "one_refund_a_payment";
--> statement-breakpoint
CALL pg_temp.progress(6, 'the ledger''s indexes');
--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "one_transfer_a_cause" PRIMARY KEY("cause_id","kind"),
  ADD CONSTRAINT "transfer_is_positive" CHECK (amount_idr > 0),
  ADD CONSTRAINT "wallet_took_the_transfer" CHECK ((user_id is null) = (balance_after is null)),
  ADD CONSTRAINT "ledger_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "orders"("id"),
  ADD CONSTRAINT "ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "users"("id");
CREATE INDEX "ledger_by_order" ON "ledger" USING btree ("order_id") WHERE order_id is not null;
CREATE INDEX "ledger_by_time" ON "ledger" USING btree ("at","kind","amount_idr","partner_id");
CREATE INDEX "ledger_by_partner" ON "ledger" USING btree ("partner_id","at","kind","amount_idr") WHERE partner_id is not null;
CREATE INDEX "ledger_by_wallet" ON "ledger" USING btree ("user_id","seq") WHERE user_id is not null;
CREATE INDEX "ledger_by_wallet_and_kind" ON "ledger" USING btree ("user_id","kind","seq") WHERE user_id is not null;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger FOR EACH ROW EXECUTE FUNCTION refuse_change();
ANALYZE orders, order_travellers, order_events, offering_terms, payments, ledger;
--> statement-breakpoint
CALL pg_temp.progress(7, 'mail that has not left yet');
--> statement-breakpoint
CREATE TABLE "outbox" (
	"notification_id" bigint PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
WITH unsent AS (
  DELETE FROM graphile_worker._private_jobs WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_notice')
  RETURNING payload::jsonb, max_attempts - attempts AS tries_left
)
SELECT graphile_worker.add_job('send_letter', max_attempts => tries_left, payload => (payload -> 'texts' -> language
  || jsonb_build_object('to', coalesce(email, phone), 'language', language, 'target', payload -> 'target', 'accountId', id))::json)
FROM unsent JOIN users ON id = (payload ->> 'userId')::uuid WHERE tries_left > 0 AND coalesce(email, phone) IS NOT NULL;
