ALTER TABLE "roll_call_entries" ADD COLUMN "search_words" text;--> statement-breakpoint
UPDATE "roll_call_entries" AS "entries" SET "search_words" = concat_ws(' ', "users"."sort_name", search_form("entries"."room")) FROM "users" WHERE "users"."id" = "entries"."user_id";--> statement-breakpoint
ALTER TABLE "roll_call_entries" ALTER COLUMN "search_words" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "places_by_name" ON "places" USING btree ("search_name","id");
