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
