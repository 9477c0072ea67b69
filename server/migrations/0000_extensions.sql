CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
-- Names its dictionary and collation, so the result depends on neither the search path nor the cluster's locale.
CREATE FUNCTION search_form(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(translate(public.unaccent('public.unaccent'::regdictionary, normalize(words, NFC)), '''`´ʻʼ‘’', '') COLLATE "und-x-icu");
