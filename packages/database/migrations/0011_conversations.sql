CREATE TABLE "copy_openings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"copy_id" uuid NOT NULL,
	"reader_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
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
ALTER TABLE "copy_openings" ADD CONSTRAINT "copy_openings_copy_id_shared_documents_id_fk" FOREIGN KEY ("copy_id") REFERENCES "public"."shared_documents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "copy_openings" ADD CONSTRAINT "copy_openings_reader_id_users_id_fk" FOREIGN KEY ("reader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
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
CREATE INDEX "shared_documents_by_order" ON "shared_documents" USING btree ("order_id","id");
--> statement-breakpoint
CREATE INDEX "shared_documents_by_owner" ON "shared_documents" USING btree ("owner_id","id");
--> statement-breakpoint
CREATE UNIQUE INDEX "one_copy_an_order" ON "shared_documents" USING btree ("document_id","order_id") WHERE document_id is not null;
