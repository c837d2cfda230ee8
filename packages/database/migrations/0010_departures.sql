CREATE TABLE "departure_acts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slot_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"people" integer NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"dates" jsonb,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roster_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slot_id" uuid NOT NULL,
	"order_id" uuid,
	"name" text DEFAULT '' NOT NULL,
	"gender" text,
	"birth_date" date,
	"passport_expiry" date,
	"phone" text,
	"room_type" text,
	"passport_no" text,
	"nik" text,
	"birth_place" text,
	"father_name" text,
	"passport_issued_on" date,
	"passport_issue_place" text,
	"visa_state" text DEFAULT 'not_started' NOT NULL,
	"visa_key" uuid,
	"family_id" uuid,
	"rooms" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bus" integer,
	"reminded_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "departure_acts" ADD CONSTRAINT "departure_acts_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "departure_acts" ADD CONSTRAINT "departure_acts_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "roster_entries" ADD CONSTRAINT "roster_entries_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "roster_entries" ADD CONSTRAINT "roster_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "roster_entries" ADD CONSTRAINT "roster_entries_visa_key_files_key_fk" FOREIGN KEY ("visa_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "departure_acts_by_slot" ON "departure_acts" USING btree ("slot_id","id");
--> statement-breakpoint
CREATE INDEX "departure_acts_by_actor" ON "departure_acts" USING btree ("actor_id");
--> statement-breakpoint
CREATE INDEX "roster_by_slot" ON "roster_entries" USING btree ("slot_id","id");
--> statement-breakpoint
CREATE INDEX "roster_to_erase" ON "roster_entries" USING btree ("slot_id") WHERE erased_at is null;
--> statement-breakpoint
CREATE INDEX "roster_by_visa" ON "roster_entries" USING btree ("visa_key") WHERE visa_key is not null;
--> statement-breakpoint
CREATE VIEW "public"."roster_people" AS (
  select id, slot_id, name, gender, rooms, bus, order_id, null::text as order_status, null::uuid as traveller_id
  from roster_entries where order_id is null and erased_at is null
  union all
  select booked.id, orders.slot_id, booked.name, booked.gender, coalesce(entry.rooms, '{}'), entry.bus, orders.id, orders.status, booked.traveller_id
  from orders join order_travellers booked on booked.order_id = orders.id left join roster_entries entry on entry.id = booked.id
  where orders.status in ('paid', 'confirmed', 'in_progress') and booked.state = 'going');
--> statement-breakpoint
CREATE INDEX "orders_by_code_end" ON "orders" USING btree (right(code, 4));
