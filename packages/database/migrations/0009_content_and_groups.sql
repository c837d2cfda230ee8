CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"body" text NOT NULL,
	"reading_minutes" integer NOT NULL,
	"cover_key" uuid,
	"placeholder" text,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "emergency_numbers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"number" text NOT NULL,
	"urgent" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"date" date PRIMARY KEY NOT NULL,
	"idr_per_sar" integer NOT NULL,
	"idr_per_usd" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"article_id" uuid NOT NULL,
	CONSTRAINT "article_saved_once" UNIQUE("user_id","article_id")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"source_id" text NOT NULL,
	"scene" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companion_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"join_code" text NOT NULL,
	"meeting" jsonb,
	"roll_call" jsonb,
	CONSTRAINT "one_group_a_code" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"present_at" timestamp (3) with time zone,
	CONSTRAINT "in_a_group_once" UNIQUE("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "saved_articles" ADD CONSTRAINT "saved_articles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_articles" ADD CONSTRAINT "saved_articles_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companion_groups" ADD CONSTRAINT "companion_groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_companion_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."companion_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "articles_by_date" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "articles_by_kind" ON "articles" USING btree ("kind","published_at","id");--> statement-breakpoint
CREATE INDEX "article_drafts" ON "articles" USING btree ("id") WHERE published_at is null;--> statement-breakpoint
CREATE INDEX "saves_by_article" ON "saved_articles" USING btree ("article_id");--> statement-breakpoint
CREATE INDEX "groups_by_owner" ON "companion_groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "group_members" USING btree ("user_id","id");