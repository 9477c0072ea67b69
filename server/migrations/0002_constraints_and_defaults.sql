-- Sorts room E9 before E10.
CREATE COLLATION room_order (provider = icu, locale = 'en-u-kn-true');
--> statement-breakpoint
INSERT INTO "emergency_contacts" ("name", "phone", "note") VALUES
  ('Emergency', '000', 'Police, fire or ambulance'),
  ('Lifeline', '13 11 14', 'Crisis support, at any hour');
--> statement-breakpoint
INSERT INTO "forums" ("name", "description", "order") VALUES ('General', 'Anything about college life', 0);
--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_apart" EXCLUDE USING gist ("counsellor_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&) WHERE ("state" <> 'closed');
