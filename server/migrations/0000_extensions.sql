CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
-- Names its dictionary and collation, so the result depends on neither the search path nor the cluster's locale.
CREATE FUNCTION search_form(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(translate(public.unaccent('public.unaccent'::regdictionary, normalize(words, NFC)), '''`´ʻʼ‘’', '') COLLATE "und-x-icu");
--> statement-breakpoint
CREATE FUNCTION search_words(words text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(search_form(words) COLLATE "und-x-icu", '[^[:alnum:]]+'), '');
--> statement-breakpoint
-- Words as keys of an index, which can't hold one of over 2 kB.
CREATE FUNCTION tagged(tag text, words text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT tag || left(word, 100) FROM unnest(words) AS word WHERE word <> '');
--> statement-breakpoint
-- Each word, and each way to leave out one of its letters. Two words that differ by a slip share one of these.
CREATE FUNCTION slips_of(words text[]) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  word text;
  slips text[] := words;
BEGIN
  FOREACH word IN ARRAY words LOOP
    CONTINUE WHEN length(word) NOT BETWEEN 4 AND 30 OR word ~ '[0-9]';
    FOR place IN 1..length(word) LOOP
      slips := slips || overlay(word PLACING '' FROM place FOR 1);
    END LOOP;
  END LOOP;
  RETURN slips;
END $$;
