CREATE TABLE "copy_openings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"copy_id" uuid NOT NULL,
	"reader_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_wards" (
	"group_id" uuid NOT NULL,
	"traveller_id" uuid NOT NULL,
	CONSTRAINT "group_wards_group_id_traveller_id_pk" PRIMARY KEY("group_id","traveller_id")
);
--> statement-breakpoint
CREATE TABLE "leader_invitations" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"target" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"offering_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "roll_marks" (
	"group_id" uuid NOT NULL,
	"roll_call_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"present" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "roll_marks_group_id_roll_call_id_person_id_pk" PRIMARY KEY("group_id","roll_call_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "shared_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"document_id" uuid,
	"traveller_id" uuid NOT NULL,
	"type" text NOT NULL,
	"shared_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "chat_threads" DROP CONSTRAINT "one_thread_a_subject";
--> statement-breakpoint
ALTER TABLE "group_members" DROP CONSTRAINT "group_members_group_id_companion_groups_id_fk";
--> statement-breakpoint
DROP INDEX "chat_threads_by_state";
--> statement-breakpoint
ALTER TABLE "companion_groups" ALTER COLUMN "owner_id" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "companion_groups" ADD COLUMN "slot_id" uuid;
--> statement-breakpoint
ALTER TABLE "group_members" ADD COLUMN "by_roster" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "lane" integer DEFAULT 1 NOT NULL;
--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "partner_id" uuid;
--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "notify_partner_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD COLUMN "attachment_key" uuid;
--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD COLUMN "attachment_type" text;
--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "lane" integer DEFAULT 1 NOT NULL;
--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "attachment_key" uuid;
--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "attachment_type" text;
--> statement-breakpoint
ALTER TABLE "copy_openings" ADD CONSTRAINT "copy_openings_copy_id_shared_documents_id_fk" FOREIGN KEY ("copy_id") REFERENCES "public"."shared_documents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "copy_openings" ADD CONSTRAINT "copy_openings_reader_id_users_id_fk" FOREIGN KEY ("reader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "group_wards" ADD CONSTRAINT "group_wards_group_id_companion_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."companion_groups"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "group_wards" ADD CONSTRAINT "group_wards_traveller_id_travellers_id_fk" FOREIGN KEY ("traveller_id") REFERENCES "public"."travellers"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "leader_invitations" ADD CONSTRAINT "leader_invitations_group_id_companion_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."companion_groups"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_offering_id_offerings_id_fk" FOREIGN KEY ("offering_id") REFERENCES "public"."offerings"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "roll_marks" ADD CONSTRAINT "roll_marks_group_id_companion_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."companion_groups"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "shared_documents" ADD CONSTRAINT "shared_documents_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "shared_documents" ADD CONSTRAINT "shared_documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "shared_documents" ADD CONSTRAINT "shared_documents_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "shared_documents" ADD CONSTRAINT "shared_documents_traveller_id_travellers_id_fk" FOREIGN KEY ("traveller_id") REFERENCES "public"."travellers"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "openings_by_copy" ON "copy_openings" USING btree ("copy_id","id");
--> statement-breakpoint
CREATE INDEX "wards_by_traveller" ON "group_wards" USING btree ("traveller_id");
--> statement-breakpoint
CREATE INDEX "leader_invitations_by_target" ON "leader_invitations" USING btree ("target");
--> statement-breakpoint
CREATE INDEX "reports_by_state" ON "reports" USING btree ("state","id");
--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_report" ON "reports" USING btree ("subject_id","seq","reporter_id") WHERE state = 'open';
--> statement-breakpoint
CREATE INDEX "marks_by_person" ON "roll_marks" USING btree ("person_id","at");
--> statement-breakpoint
CREATE INDEX "shared_documents_by_order" ON "shared_documents" USING btree ("order_id","id");
--> statement-breakpoint
CREATE INDEX "shared_documents_by_owner" ON "shared_documents" USING btree ("owner_id","id");
--> statement-breakpoint
CREATE UNIQUE INDEX "one_copy_an_order" ON "shared_documents" USING btree ("document_id","order_id") WHERE document_id is not null;
--> statement-breakpoint
ALTER TABLE "companion_groups" ADD CONSTRAINT "companion_groups_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_companion_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."companion_groups"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_attachment_key_files_key_fk" FOREIGN KEY ("attachment_key") REFERENCES "public"."files"("key") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_attachment_key_files_key_fk" FOREIGN KEY ("attachment_key") REFERENCES "public"."files"("key") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "chat_messages_by_text" ON "chat_messages" USING gin ("text" gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX "chat_threads_by_order" ON "chat_threads" USING btree ("order_id");
--> statement-breakpoint
CREATE INDEX "chat_threads_waiting" ON "chat_threads" USING btree ("lane","since","id") WHERE state = 'open' and partner_id is null;
--> statement-breakpoint
CREATE INDEX "chat_threads_by_partner" ON "chat_threads" USING btree ("partner_id","since","id") WHERE partner_id is not null;
--> statement-breakpoint
CREATE INDEX "partner_threads_by_time" ON "chat_threads" USING btree ("since","id") WHERE partner_id is not null;
--> statement-breakpoint
CREATE INDEX "partner_threads_unread" ON "chat_threads" USING btree ("partner_id") WHERE partner_id is not null and team_unread > 0;
--> statement-breakpoint
CREATE INDEX "partner_threads_to_notify" ON "chat_threads" USING btree ("notify_partner_at") WHERE notify_partner_at is not null;
--> statement-breakpoint
CREATE INDEX "ticket_replies_by_attachment" ON "ticket_replies" USING btree ("attachment_key") WHERE attachment_key is not null;
--> statement-breakpoint
CREATE INDEX "tickets_waiting" ON "tickets" USING btree ("lane","since","id") WHERE state = 'open';
--> statement-breakpoint
CREATE INDEX "tickets_by_order" ON "tickets" USING btree ("order_id");
--> statement-breakpoint
CREATE INDEX "tickets_by_text" ON "tickets" USING gin (('#' || "number"::text || ' ' || "subject" || ' ' || "body") gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX "tickets_by_attachment" ON "tickets" USING btree ("attachment_key") WHERE attachment_key is not null;
--> statement-breakpoint
CREATE INDEX "chat_threads_by_state" ON "chat_threads" USING btree ("state","since","id") WHERE partner_id is null;
--> statement-breakpoint
ALTER TABLE "companion_groups" ADD CONSTRAINT "one_group_a_departure" UNIQUE("slot_id");
--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "one_thread_a_subject" UNIQUE NULLS NOT DISTINCT("user_id","order_id","partner_id");
--> statement-breakpoint
-- The answers to a roll call that is under way.
INSERT INTO roll_marks (group_id, roll_call_id, person_id, present, at)
SELECT group_id, (roll_call ->> 'id')::uuid, user_id, true, present_at
FROM group_members JOIN companion_groups ON companion_groups.id = group_id
WHERE present_at IS NOT NULL AND roll_call ->> 'id' IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "group_members" DROP COLUMN "present_at";
