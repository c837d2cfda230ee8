ALTER TABLE "documents" ADD COLUMN "label" text;
