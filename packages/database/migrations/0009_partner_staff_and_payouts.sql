CREATE TABLE "company_acts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_changes" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"company_name" text NOT NULL,
	"license_no" text NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partner_staff" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"member_id" uuid,
	"target" text NOT NULL,
	"state" text DEFAULT 'invited' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"joined_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "company_acts" ADD CONSTRAINT "company_acts_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "company_acts" ADD CONSTRAINT "company_acts_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "company_changes" ADD CONSTRAINT "company_changes_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "partner_staff" ADD CONSTRAINT "partner_staff_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "partner_staff" ADD CONSTRAINT "partner_staff_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "company_acts_by_partner" ON "company_acts" USING btree ("partner_id","id");
--> statement-breakpoint
CREATE INDEX "company_acts_by_actor" ON "company_acts" USING btree ("actor_id");
--> statement-breakpoint
CREATE INDEX "staff_by_partner" ON "partner_staff" USING btree ("partner_id","state");
--> statement-breakpoint
CREATE UNIQUE INDEX "one_employer" ON "partner_staff" USING btree ("member_id") WHERE state = 'active';
--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_staff_invitation" ON "partner_staff" USING btree ("target","partner_id") WHERE state = 'invited';
--> statement-breakpoint
CREATE TABLE "books" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"summed_seq" bigint DEFAULT 0 NOT NULL,
	"open_from" timestamp (3) with time zone,
	"closed_before" timestamp (3) with time zone,
	CONSTRAINT "one_row_of_books" CHECK (single)
);
--> statement-breakpoint
CREATE TABLE "month_sums" (
	"month" text NOT NULL,
	"kind" text NOT NULL,
	"from_account" text NOT NULL,
	"to_account" text NOT NULL,
	"settled_outside" boolean NOT NULL,
	"amount_idr" bigint NOT NULL,
	CONSTRAINT "one_sum_a_movement" PRIMARY KEY("month","kind","from_account","to_account","settled_outside")
);
--> statement-breakpoint
CREATE TABLE "partner_bank_accounts" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"bank_name" text NOT NULL,
	"account_no" text NOT NULL,
	"account_name" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partner_sums" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"held_idr" bigint NOT NULL,
	"payable_idr" bigint NOT NULL,
	"paid_out_idr" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"transfer_ref" text NOT NULL,
	"advance" boolean NOT NULL,
	"bank_account" jsonb
);
--> statement-breakpoint
ALTER TABLE "broadcasts" ADD COLUMN "slot_id" uuid;
--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "later_part" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "partner_bank_accounts" ADD CONSTRAINT "partner_bank_accounts_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "one_payout_a_reference" ON "payouts" USING btree ("partner_id",lower(transfer_ref));
--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "ledger_in_order" ON "ledger" USING btree ("seq");
--> statement-breakpoint
CREATE INDEX "ledger_of_partner_accounts" ON "ledger" USING btree ("partner_id","seq") WHERE (from_account = 'partner' or to_account = 'partner') and not settled_outside;
--> statement-breakpoint
CREATE INDEX "later_parts" ON "ledger" USING btree ("at","partner_id") WHERE later_part;
--> statement-breakpoint
CREATE INDEX "passports_by_number" ON "documents" USING btree ("passport_no") WHERE passport_no is not null;
--> statement-breakpoint
-- The server sums the ledger that is already there, in the background.
INSERT INTO books DEFAULT VALUES;
